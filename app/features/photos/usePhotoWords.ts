import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import type { Photo } from '@/domain/records/photo';
import { confirmDiscard, showFailure } from '@/store/dialogs';
import { optionalLine, optionalNote } from '@/utils/inputs';
import { describePhotos } from './services/editPhotos';

// The id is part of the form, so that words typed for one photo can never be saved to the next.
const WORDS = z.object({ id: z.string(), area: optionalLine(), note: optionalNote() });

const typedFrom = ({ id, area, note }: Pick<Photo, 'id' | 'area' | 'note'>) => ({
  id,
  area: area ?? '',
  note,
});

/** The form for a photo's area and note. Leaving the screen saves it, like every other change there. */
export function usePhotoWords(photo: Photo) {
  const navigation = useNavigation();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(WORDS),
    mode: 'onChange',
    values: typedFrom(photo),
  });
  const { isDirty } = formState;

  /** False when what was typed is still unsaved. */
  async function save(): Promise<boolean> {
    if (!isDirty) return true;
    let saved = false;
    await handleSubmit(async (words) => {
      await describePhotos(photo.jobId, [words.id], words);
      reset(typedFrom(words));
      saved = true;
    })().catch(showFailure);
    return saved;
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if ((await save()) || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return { control, isDirty, save };
}
