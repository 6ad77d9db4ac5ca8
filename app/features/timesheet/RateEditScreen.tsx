import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { MissingRecord } from '@/components/MissingRecord';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { database } from '@/database/connection';
import { findCrewMember } from '@/database/crew';
import { listRates } from '@/database/payRates';
import { getRuleHistory } from '@/database/payRules';
import type { Db } from '@/database/schema';
import { rateOn } from '@/domain/payroll/schedule';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import type { ScreenProps } from '@/types/routes';
import { hourlyRateInCents } from '@/utils/inputs';
import { AppliesFromField, DatedHistory } from './components/AppliesFromField';
import { changeRate, previewRate } from './services/payChanges';
import { useDatedChange } from './useDatedChange';

const rateForm = z.object({ hourlyRate: hourlyRateInCents() });

async function loadRates(db: Db, crewId: string) {
  const person = await findCrewMember(db, crewId);
  return person && { person, rates: await listRates(db, crewId), history: await getRuleHistory(db) };
}

export function RateEditScreen({ route }: ScreenProps<'RateEdit'>) {
  const loaded = useLiveQuery(['payRate'], loadRates, route.params.crewId);
  return loaded ? <RateForm {...loaded} /> : <MissingRecord record={loaded} />;
}

function RateForm({ person, rates, history }: NonNullable<Awaited<ReturnType<typeof loadRates>>>) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const cents = rateOn(rates, useToday());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rateForm),
    defaultValues: { hourlyRate: cents === null ? '' : (cents / 100).toFixed(2) },
  });
  const change = useDatedChange(history, rates);
  const allowLeaving = useUnsavedGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(async ({ hourlyRate }) => {
      const rate = { crewId: person.id, effectiveFrom: change.effectiveFrom, hourlyRate };
      if (!(await change.confirmWith(await previewRate(database(), rate)))) return;
      await changeRate(rate);
      showToast(t('timesheet.rate.saved'));
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t('timesheet.rate.title')}
      subtitle={person.name}
      footer={
        <Button
          label={t('timesheet.rate.save')}
          disabled={!formState.isDirty && !change.replacesOthers}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <FormField
        control={control}
        name="hourlyRate"
        label={t('timesheet.rate.label')}
        hint={t('timesheet.rate.hint')}
        inputMode="decimal"
      />
      <AppliesFromField change={change} history={history} />
      {rates.length > 0 && (
        <DatedHistory
          history={rates}
          describe={({ hourlyRate }) =>
            hourlyRate === null
              ? t('timesheet.rate.none')
              : t('timesheet.rate.perHour', { pay: format.money(hourlyRate) })
          }
        />
      )}
    </Screen>
  );
}
