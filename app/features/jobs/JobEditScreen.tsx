import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { LocationNotice } from '@/components/LocationNotice';
import { MissingRecord } from '@/components/MissingRecord';
import { RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { findJob } from '@/database/jobs';
import { coordinatesText, readCoordinates } from '@/domain/coordinates';
import { FENCE_RADIUS_M, type Point } from '@/domain/fences';
import type { Job } from '@/domain/records/job';
import { SaveJobPhotosRow } from '@/features/backup/components/SaveJobPhotosRow';
import { useAction } from '@/hooks/useAction';
import { useLiveFix } from '@/hooks/useLiveFix';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import type { ScreenProps } from '@/types/routes';
import { explainNoFix } from '@/utils/locationWords';
import { DeleteJobButton, tellCrewOnTheClock } from './components/DeleteJobButton';
import { FenceEditor } from './components/FenceEditor';
import { jobForm, jobFormValues } from './jobForm';
import { changeJob, createJob } from './services/saveJob';

const STATUSES = ['active', 'archived'] as const;

function JobEditor({ job }: { job?: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { usableFix } = useLiveFix();
  const { control, handleSubmit, setValue, getValues, resetField, formState } = useForm({
    resolver: zodResolver(jobForm),
    defaultValues: jobFormValues(job),
  });
  const { field: status } = useController({ control, name: 'status' });
  const allowLeaving = useUnsavedGuard(formState.isDirty);
  const [typedPin, typedRadius] = useWatch({ control, name: ['pin', 'radiusM'] });
  const pin = readCoordinates(typedPin);
  const radiusM = jobForm.shape.radiusM.safeParse(typedRadius).data ?? FENCE_RADIUS_M.usual;
  const movePin = (point: Point) =>
    setValue('pin', coordinatesText(point), { shouldDirty: true, shouldValidate: true });

  // A new job starts where the user stands, unless they have already said where it is.
  const awaitsFirstFix = useRef(!job);
  useEffect(() => {
    if (!usableFix || !awaitsFirstFix.current) return;
    awaitsFirstFix.current = false;
    if (!getValues('pin')) resetField('pin', { defaultValue: coordinatesText(usableFix) });
  }, [usableFix, getValues, resetField]);

  const save = useAction(
    handleSubmit(async ({ pin: point, ...fields }) => {
      if (job) {
        const saved = await changeJob(job.id, { ...fields, ...point });
        if (!saved.ok) return tellCrewOnTheClock(saved.refusal);
      } else {
        await createJob({ ...fields, ...point });
      }
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t(job ? 'jobs.edit' : 'jobs.new')}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      <FenceEditor
        fence={pin && { ...pin, radiusM }}
        you={usableFix}
        onMovePin={movePin}
        onUseLocation={() => (usableFix ? movePin(usableFix) : explainNoFix())}
      />
      {!pin && <LocationNotice />}
      <FormField control={control} name="name" label={t('jobs.form.name')} />
      <FormField
        control={control}
        name="clientName"
        label={t('jobs.form.client')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="address"
        label={t('jobs.form.address')}
        placeholder={t('common.optional')}
        hint={t('jobs.form.inReports')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="pin"
        label={t('jobs.form.coordinates')}
        hint={t('jobs.form.coordinatesHint')}
        autoCorrect={false}
        selectTextOnFocus
      />
      <FormField
        control={control}
        name="radiusM"
        label={t('jobs.form.radius')}
        hint={t('jobs.form.radiusHint', FENCE_RADIUS_M)}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="referenceLines"
        label={t('jobs.form.referenceLines')}
        placeholder={t('common.optional')}
        hint={t('jobs.form.referenceHint')}
        multiline
      />
      <ChoiceChips
        label={t('jobs.form.status')}
        options={STATUSES.map((value) => ({ value, label: t(`jobs.${value}`) }))}
        value={status.value}
        onChange={status.onChange}
      />
      <Text variant="small" color="muted" className="-mt-2">
        {t('jobs.form.statusHint')}
      </Text>
      {job && job.photoCount > 0 && (
        <RowGroup>
          <SaveJobPhotosRow jobId={job.id} />
        </RowGroup>
      )}
      {job && <DeleteJobButton job={job} beforeLeaving={allowLeaving} />}
    </Screen>
  );
}

function ExistingJobEditor({ jobId }: { jobId: string }) {
  const job = useLiveQuery(['job'], findJob, jobId);
  return job ? <JobEditor job={job} /> : <MissingRecord record={job} />;
}

export function JobEditScreen({ route }: ScreenProps<'JobEdit'>) {
  return route.params?.jobId ? <ExistingJobEditor jobId={route.params.jobId} /> : <JobEditor />;
}
