import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { database } from '@/database/connection';
import { getPayrollState } from '@/database/payrollSetup';
import { getRuleHistory } from '@/database/payRules';
import type { Db } from '@/database/schema';
import { periodOf, rulesOn, withChange, type RuleHistory } from '@/domain/payroll/schedule';
import { inOneLine } from '@/domain/payroll/wording';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { AppliesFromField, DatedHistory } from './components/AppliesFromField';
import { OvertimeFields } from './components/OvertimeFields';
import { ScheduleFields, type Schedule } from './components/ScheduleFields';
import { overtimeForm, typedPreset } from './overtimeForm';
import { changeRules, previewRules } from './services/payChanges';
import { useDatedChange } from './useDatedChange';
import { usePayWording } from './usePayWording';

async function loadRules(db: Db) {
  return { history: await getRuleHistory(db), isFirst: !(await getPayrollState(db)).rulesChosen };
}

export function PayRulesScreen() {
  const loaded = useLiveQuery(['payRules'], loadRules);
  return loaded ? <RulesForm {...loaded} /> : <Loading />;
}

function RulesForm({ history, isFirst }: { history: RuleHistory; isFirst: boolean }) {
  const { t } = useTranslation();
  const words = usePayWording();
  const navigation = useNavigation();
  const today = useToday();
  const [current] = useState(() => rulesOn(history, today));
  const [schedule, setSchedule] = useState<Schedule>(current);
  const form = useForm({ resolver: zodResolver(overtimeForm), defaultValues: typedPreset(current) });
  const change = useDatedChange(history, isFirst ? [] : history);
  const isChanged = form.formState.isDirty || schedule !== current;
  const allowLeaving = useUnsavedGuard(isChanged);
  const scheduled = { ...current, ...schedule, effectiveFrom: change.effectiveFrom };

  const save = useAction(
    form.handleSubmit(async (overtime) => {
      const rules = { ...scheduled, ...overtime };
      if (!(await change.confirmWith(await previewRules(database(), rules)))) return;
      await changeRules(rules);
      showToast(t('timesheet.rules.saved'));
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t('timesheet.rules.title')}
      footer={
        <Button
          label={t('timesheet.rules.save')}
          disabled={!isChanged && !change.isFirst && !change.replacesOthers}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <OvertimeFields form={form} />
      <ScheduleFields
        schedule={schedule}
        period={periodOf(
          withChange(history, scheduled),
          change.effectiveFrom > today ? change.effectiveFrom : today,
        )}
        onChange={setSchedule}
      />
      <AppliesFromField change={change} history={history} />
      {history.length > 1 && (
        <DatedHistory
          history={history}
          describe={(rules) => inOneLine([...words.overtimeRules(rules), ...words.periodRules(rules)])}
        />
      )}
    </Screen>
  );
}
