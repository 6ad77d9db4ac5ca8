import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { confirmDiscard } from '@/store/dialogs';
import { requiredLine } from '@/utils/inputs';

const labelForm = z.object({ text: requiredLine() });

interface LabelSheetProps {
  onAdd(text: string): void;
  onClose(): void;
}

export function LabelSheet({ onAdd, onClose }: LabelSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(labelForm),
    defaultValues: { text: '' },
  });
  const add = useAction(
    handleSubmit(({ text }) => {
      onClose();
      onAdd(text);
    }),
  );
  const leave = useAction(async () => {
    if (!getValues('text').trim() || (await confirmDiscard())) onClose();
  });

  return (
    <Sheet title={t('markup.label.title')} onClose={leave.run}>
      <FormField
        control={control}
        name="text"
        label={t('markup.label.field')}
        hint={t('markup.label.hint')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => add.run()}
      />
      <Button label={t('markup.label.add')} onPress={add.run} />
    </Sheet>
  );
}
