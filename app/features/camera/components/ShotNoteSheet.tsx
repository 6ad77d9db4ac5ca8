import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import type { Photo } from '@/domain/records/photo';
import { PrivateSwitch } from '@/features/photos/components/PrivateSwitch';
import { labelPhotos } from '@/features/photos/services/editPhotos';
import { useGuardedClose } from '@/features/photos/useGuardedClose';
import { useAction } from '@/hooks/useAction';
import { optionalNote } from '@/utils/inputs';

const SHOT_NOTE = z.object({ note: optionalNote() });

export function ShotNoteSheet({ photo, onClose }: { photo: Photo; onClose(): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(SHOT_NOTE),
    defaultValues: { note: photo.note },
  });
  const save = useAction(handleSubmit((typed) => labelPhotos([photo.id], typed).then(onClose)));

  return (
    <Sheet title={t('camera.noteOnLast')} onClose={useGuardedClose(formState.isDirty, onClose)}>
      <FormField
        control={control}
        name="note"
        label={t('photos.note')}
        hint={t('photos.reachesReports')}
        multiline
      />
      <PrivateSwitch photo={photo} />
      <Button label={t('common.save')} busy={save.busy} onPress={save.run} />
    </Sheet>
  );
}
