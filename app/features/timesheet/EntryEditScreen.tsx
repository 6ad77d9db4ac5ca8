import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { MissingRecord } from '@/components/MissingRecord';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useCompany } from '@/context/CompanyContext';
import { listCorrections } from '@/database/corrections';
import { getRuleHistory } from '@/database/payRules';
import type { Db } from '@/database/schema';
import { isSameShift, shiftOf } from '@/domain/payroll/shifts';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { confirm, tell } from '@/store/dialogs';
import type { ScreenProps } from '@/types/routes';
import { EntryFlags } from './components/EntryFlags';
import { EntryHistory } from './components/EntryHistory';
import { JobField } from './components/JobField';
import { ReasonField, useReasonForm } from './components/ReasonField';
import { ShiftFields } from './components/ShiftFields';
import { ShiftSummary } from './components/ShiftSummary';
import { correctEntry, findEntry, voidEntry } from './services/corrections';
import { TIME_TABLES } from './services/periods';
import { usePayWording } from './usePayWording';

async function loadEntry(db: Db, entryId: string) {
  const entry = await findEntry(db, entryId);
  return (
    entry && { entry, corrections: await listCorrections(db, [entryId]), history: await getRuleHistory(db) }
  );
}

export function EntryEditScreen({ route }: ScreenProps<'EntryEdit'>) {
  const loaded = useLiveQuery(TIME_TABLES, loadEntry, route.params.entryId);
  return loaded ? <EntryForm {...loaded} /> : <MissingRecord record={loaded} />;
}

function EntryForm({ entry, corrections, history }: NonNullable<Awaited<ReturnType<typeof loadEntry>>>) {
  const { t } = useTranslation();
  const words = usePayWording();
  const navigation = useNavigation();
  const company = useCompany();
  const [shift, setShift] = useState(() => shiftOf(entry));
  const { control, handleSubmit, formState } = useReasonForm();
  const isChanged = !isSameShift(shift, entry);
  const isVoided = entry.voidedAt !== null;
  const allowLeaving = useUnsavedGuard(isChanged || formState.isDirty);

  function finish(result: Awaited<ReturnType<typeof correctEntry>>, done: string) {
    if (!result.ok) {
      const message = words.fault(result.refusal);
      return void tell({ tone: 'wait', title: t('timesheet.fault.title'), message });
    }
    showToast(done);
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(
    handleSubmit(async ({ reason }) =>
      finish(await correctEntry(entry.id, shift, reason), t('timesheet.edit.saved')),
    ),
  );
  const strikeOut = useAction(
    handleSubmit(async ({ reason }) => {
      const question = {
        title: t('timesheet.edit.voidTitle', { name: entry.crewName }),
        message: t('timesheet.edit.voidMessage'),
        details: [words.shift(entry, entry.timeZone)],
      };
      if (await confirm({ tone: 'stop', ...question }, t('timesheet.edit.voidIt')))
        finish(await voidEntry(entry.id, reason), t('timesheet.edit.voided'));
    }),
  );

  return (
    <Screen
      title={t('timesheet.edit.title')}
      subtitle={entry.crewName}
      footer={
        <Button
          label={t(isVoided ? 'timesheet.edit.restore' : 'timesheet.edit.save')}
          disabled={!isChanged && !isVoided}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <EntryFlags entry={entry} />
      {entry.timeZone !== company.timeZone && (
        <Notice
          tone="neutral"
          message={t('timesheet.edit.otherZone', { zone: entry.timeZone.replaceAll('_', ' ') })}
        />
      )}
      <JobField
        job={{ id: shift.jobId, name: shift.jobName }}
        hint={shift.jobId === entry.jobId ? undefined : t('timesheet.edit.uncheckedHint')}
        onChange={({ id, name }) => setShift({ ...shift, jobId: id, jobName: name })}
      />
      <ShiftFields shift={shift} timeZone={entry.timeZone} onChange={setShift} />
      <ShiftSummary entry={{ ...entry, ...shift }} history={history} />
      <ReasonField control={control} />
      {!isVoided && (
        <Button
          variant="danger"
          icon="ban-outline"
          label={t('timesheet.edit.void')}
          onPress={strikeOut.run}
        />
      )}
      <EntryHistory corrections={corrections} timeZone={entry.timeZone} />
    </Screen>
  );
}
