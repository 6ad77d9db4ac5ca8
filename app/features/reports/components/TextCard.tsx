import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, CardTitle } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { OpenReport } from '../services/loadReport';

const LINES_SHOWN = 14;
const CHARACTERS_SHOWN = 1500;

export function TextCard({ report: { body, draft }, onEdit }: { report: OpenReport; onEdit(): void }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <CardTitle title={t('reports.text.title')}>
        {draft.textEdit && <Pill tone="accent" label={t('reports.text.edited')} />}
      </CardTitle>
      <Text variant="small" numberOfLines={LINES_SHOWN}>
        {body.text.slice(0, CHARACTERS_SHOWN)}
      </Text>
      <Button variant="secondary" icon="create-outline" label={t('reports.text.edit')} onPress={onEdit} />
    </Card>
  );
}
