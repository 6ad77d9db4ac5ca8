import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { useGuardedClose } from '@/features/photos/useGuardedClose';
import { useAction } from '@/hooks/useAction';
import { requiredLine } from '@/utils/inputs';

const labelForm = z.object({ text: requiredLine() });

interface LabelSheetProps {
  onAdd(text: string): void;
  onClose(): void;
}

export function LabelSheet({ onAdd, onClose }: LabelSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(labelForm),
    defaultValues: { text: '' },
  });
  const add = useAction(
    handleSubmit(({ text }) => {
      onClose();
      onAdd(text);
    }),
  );

  return (
    <Sheet title={t('markup.label.title')} onClose={useGuardedClose(formState.isDirty, onClose)}>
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
