import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/Field';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { QUICK_KINDS, type QuickNotesForm } from '../useQuickNotes';

const TWO_LINES = { minHeight: 68 };

export function QuickNotes({ form }: { form: QuickNotesForm }) {
  const { t } = useTranslation();
  const add = useAction(form.save);
  return (
    <Card className="gap-3">
      {QUICK_KINDS.map((kind) => (
        <FormField
          key={kind}
          multiline
          style={TWO_LINES}
          control={form.control}
          name={kind}
          label={t(`reports.quick.${kind}`)}
        />
      ))}
      <Text variant="small" color="muted">
        {t('reports.quick.hint')}
      </Text>
      {form.isDirty && (
        <Button variant="secondary" icon="add" label={t('reports.quick.add')} onPress={add.run} />
      )}
    </Card>
  );
}
