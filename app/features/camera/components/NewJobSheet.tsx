import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { CheckRow } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { FENCE_RADIUS_M, type Position } from '@/domain/fences';
import { LIMITS } from '@/domain/limits';
import { shotsForNewJob } from '@/domain/photos/filing';
import type { Job } from '@/domain/records/job';
import { createJobAt } from '@/features/jobs/services/saveJob';
import { useGuardedClose } from '@/features/photos/useGuardedClose';
import { useAction } from '@/hooks/useAction';
import { requiredLine } from '@/utils/inputs';
import { announceMove } from '../announceMove';
import { moveShots } from '../services/refileShots';
import { useVisit } from '../visit';

const NEW_JOB = z.object({ name: requiredLine(LIMITS.jobName) });

interface NewJobSheetProps {
  here: Position;
  onCreated(job: Job): void;
  onClose(): void;
}

export function NewJobSheet({ here, onCreated, onClose }: NewJobSheetProps) {
  const { t } = useTranslation();
  const shots = shotsForNewJob(useVisit().shots, here);
  const [takesShots, setTakesShots] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(NEW_JOB),
    defaultValues: { name: '' },
  });

  const create = useAction(
    handleSubmit(async ({ name }) => {
      const job = await createJobAt(name, here);
      onClose();
      onCreated(job);
      if (takesShots && shots.length > 0) announceMove(await moveShots(shots, job));
    }),
  );

  return (
    <Sheet title={t('camera.newJob.here')} onClose={useGuardedClose(formState.isDirty, onClose)}>
      <FormField
        control={control}
        name="name"
        label={t('jobs.form.name')}
        hint={t('camera.newJob.hint', { radius: FENCE_RADIUS_M.usual })}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => create.run()}
      />
      {shots.length > 0 && (
        <CheckRow
          label={t('camera.newJob.takeShots', { count: shots.length })}
          value={takesShots}
          onChange={setTakesShots}
        />
      )}
      <Button label={t('camera.newJob.create')} busy={create.busy} onPress={create.run} />
    </Sheet>
  );
}
