import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, CardTitle } from '@/components/Card';
import { FormField } from '@/components/Field';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { database } from '@/database/connection';
import { listCrew } from '@/database/crew';
import { findProviderSetup, putProviderSetup } from '@/database/payrollSetup';
import type { Db } from '@/database/schema';
import type { Day } from '@/domain/calendar';
import { findClashes, PROVIDER_NEEDS } from '@/domain/payroll/providers';
import type { AccountField, Provider, ProviderSetup, WorkerField } from '@/domain/records/pay';
import type { CrewMember } from '@/domain/records/time';
import { loadPeriod } from '@/features/timesheet/services/periods';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import type { ScreenProps } from '@/types/routes';
import { setupForm, typedSetup } from './setupForm';

async function loadSetup(db: Db, provider: Provider, day?: Day) {
  const worked = day ? (await loadPeriod(db, day)).sheet.people : [];
  const crew = (await listCrew(db)).filter(
    ({ id, active, onPayroll }) => onPayroll && (active || worked.some(({ crewId }) => crewId === id)),
  );
  return {
    crew,
    setup: (await findProviderSetup(db, provider)) ?? { provider, accountCodes: {}, workers: {} },
  };
}

export function ProviderSetupScreen({ route }: ScreenProps<'ProviderSetup'>) {
  const loaded = useLiveQuery([], loadSetup, route.params.provider, route.params.day);
  return loaded ? <SetupForm {...loaded} /> : <Loading />;
}

function SetupForm({ setup, crew }: { setup: ProviderSetup; crew: CrewMember[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { provider } = setup;
  const { account, worker } = PROVIDER_NEEDS[provider];
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(setupForm(provider)),
    defaultValues: typedSetup(setup, crew),
  });
  const allowLeaving = useUnsavedGuard(formState.isDirty);
  const labels: Partial<Record<AccountField | WorkerField, string>> = t(`payroll.format.${provider}.fields`, {
    returnObjects: true,
  });
  const suggestsNames = worker.some(({ field }) => field !== 'workerId');

  const save = useAction(
    handleSubmit(async ({ accountCodes, workers: inOrder }) => {
      const workers = Object.fromEntries(crew.map(({ id }, index) => [id, inOrder[index] ?? {}]));
      const clashes = findClashes(workers);
      for (const { crewId, field, kind } of clashes) {
        const index = crew.findIndex(({ id }) => id === crewId);
        setError(
          `workers.${index}.${field}`,
          { message: t(`payroll.setup.fault.${kind}`) },
          { shouldFocus: true },
        );
      }
      if (clashes.length > 0) return;
      await putProviderSetup(database(), {
        provider,
        accountCodes,
        workers: { ...setup.workers, ...workers },
      });
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t(`payroll.format.${provider}.name`)}
      subtitle={t('payroll.setup.subtitle')}
      footer={<Button label={t('payroll.setup.save')} busy={save.busy} onPress={save.run} />}
    >
      <Notice tone="accent" message={t(`payroll.format.${provider}.where`)} />
      {account.length > 0 && (
        <Card className="gap-3">
          <CardTitle title={t('payroll.setup.company')} />
          {account.map(({ field, optional }) => (
            <FormField
              key={field}
              control={control}
              name={`accountCodes.${field}`}
              label={labels[field] ?? ''}
              hint={optional ? t('payroll.setup.doubleTimeHint') : undefined}
              autoCorrect={false}
              autoCapitalize="none"
            />
          ))}
        </Card>
      )}
      {crew.map((person, index) => (
        <Card key={person.id} className="gap-3">
          <CardTitle title={person.name}>
            {suggestsNames && !setup.workers[person.id] && (
              <Pill tone="wait" label={t('payroll.setup.check')} />
            )}
          </CardTitle>
          {worker.map(({ field, alphabet }) => (
            <FormField
              key={field}
              control={control}
              name={`workers.${index}.${field}`}
              label={labels[field] ?? ''}
              aria-label={`${labels[field]}, ${person.name}`}
              inputMode={alphabet === 'digits' ? 'numeric' : 'text'}
              autoCorrect={false}
              autoCapitalize={alphabet ? 'none' : 'words'}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
