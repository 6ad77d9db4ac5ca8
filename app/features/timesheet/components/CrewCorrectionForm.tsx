import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useCompany } from '@/context/CompanyContext';
import { findJob, listJobs } from '@/database/jobs';
import type { Db } from '@/database/schema';
import type { Day } from '@/domain/calendar';
import { spanOn, type ClockTime } from '@/domain/payroll/shifts';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { tell } from '@/store/dialogs';
import { useJobChoice } from '@/store/jobChoice';
import { correctCrew, listCrewOnDay, type CrewFix } from '../services/crewCorrections';
import { TIME_TABLES } from '../services/periods';
import { usePayWording } from '../usePayWording';
import { ClockField } from './ClockField';
import { canTake, CrewTicks } from './CrewTicks';
import { JobField } from './JobField';
import { ReasonField, useReasonForm } from './ReasonField';

const KINDS = ['shift', 'break', 'clockOut'] as const;

const between = (from: string, until: string): Record<'from' | 'until', ClockTime> => ({
  from: { time: from, repeat: false },
  until: { time: until, repeat: false },
});
const WORKDAY = between('07:00', '15:30');
const LUNCH = between('12:00', '12:30');

async function findJobOrLatest(db: Db, jobId: string) {
  return (await findJob(db, jobId)) ?? (await listJobs(db, 'active'))[0];
}

interface FormStart {
  kind: CrewFix['kind'];
  day: Day;
  jobId?: string;
  clockOut?: ClockTime;
  crewIds?: string[];
}

/** A missed shift, break or clock-out, for one person or for everyone ticked. */
export function CrewCorrectionForm({ start }: { start: FormStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePayWording();
  const format = useFormat();
  const { timeZone } = useCompany();
  const [kind, setKind] = useState(start.kind);
  const [day, setDay] = useState(start.day);
  const [times, setTimes] = useState({
    shift: WORKDAY,
    break: LUNCH,
    clockOut: { ...WORKDAY, until: start.clockOut ?? WORKDAY.until },
  });
  const [jobId, setJobId] = useState(start.jobId ?? useJobChoice.getState().lastUsedJobId ?? '');
  const [ownTicks, setTicked] = useState<ReadonlySet<string>>();
  const ticked = ownTicks ?? new Set(start.crewIds);
  const { control, handleSubmit, formState } = useReasonForm();
  const job = useLiveQuery(['job'], findJobOrLatest, jobId);
  const crew = useLastLoaded(useLiveQuery(TIME_TABLES, listCrewOnDay, day))?.filter(canTake(kind));
  const allowLeaving = useUnsavedGuard(formState.isDirty || Boolean(ownTicks?.size));

  const { from, until } = times[kind];
  const endDay = kind === 'clockOut' ? day : spanOn(day, from, until, timeZone).endDay;
  const setTime = (end: 'from' | 'until') => (time: ClockTime) =>
    setTimes({ ...times, [kind]: { ...times[kind], [end]: time } });

  const save = useAction(
    handleSubmit(async ({ reason }) => {
      const refusal = { tone: 'wait', title: t('timesheet.fault.title') } as const;
      const crewIds = (crew ?? []).map(({ person }) => person.id).filter((id) => ticked.has(id));
      const fix = kind === 'shift' ? job && { kind, day, from, until, job } : { kind, day, from, until };
      if (!fix) return void tell({ ...refusal, message: t('timesheet.fix.needsJob') });
      if (crewIds.length === 0) return void tell({ ...refusal, message: t('timesheet.fix.needsPeople') });

      const result = await correctCrew(crewIds, fix, reason);
      if (!result.ok) {
        const details = result.refusal.faults.map(({ name, fault }) =>
          t('common.labeledValue', {
            label: name,
            value: fault.kind === 'noEntry' ? t('timesheet.fault.noEntry') : words.fault(fault),
          }),
        );
        return void tell({ ...refusal, message: t('timesheet.fix.refused'), details });
      }
      showToast(t(`timesheet.fix.${kind}.done`, { count: crewIds.length }));
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t('timesheet.fix.title')}
      footer={<Button label={t(`timesheet.fix.${kind}.save`)} busy={save.busy} onPress={save.run} />}
    >
      <ChoiceChips
        label={t('timesheet.fix.what')}
        options={KINDS.map((value) => ({ value, label: t(`timesheet.fix.${value}.name`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'shift' && (
        <JobField job={job} hint={t('timesheet.edit.uncheckedHint')} onChange={({ id }) => setJobId(id)} />
      )}
      <DateField label={t('timesheet.fix.day')} value={day} latest={useToday()} onChange={setDay} />
      <View className="flex-row gap-3">
        {kind !== 'clockOut' && (
          <ClockField
            label={t(`timesheet.fix.${kind}.from`)}
            day={day}
            timeZone={timeZone}
            value={from}
            onChange={setTime('from')}
          />
        )}
        <ClockField
          label={t(`timesheet.fix.${kind}.until`)}
          day={endDay}
          timeZone={timeZone}
          value={until}
          onChange={setTime('until')}
        />
      </View>
      {endDay !== day && (
        <Notice icon="moon" message={t('timesheet.fix.endsNextDay', { day: format.day(endDay, 'spoken') })} />
      )}
      {crew && <CrewTicks crew={crew} day={day} ticked={ticked} onChange={setTicked} />}
      <ReasonField control={control} />
    </Screen>
  );
}
