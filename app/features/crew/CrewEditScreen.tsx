import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { FormField, PickerField } from '@/components/Field';
import { MissingRecord } from '@/components/MissingRecord';
import { RowGroup, SwitchRow } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { database } from '@/database/connection';
import { deleteCrewMember, findCrewMember, hasEntries } from '@/database/crew';
import type { Db } from '@/database/schema';
import { currentRate, hasHadRate } from '@/features/timesheet/services/rates';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { confirm, tell } from '@/store/dialogs';
import type { ScreenProps } from '@/types/routes';
import { hourlyRateInCents, requiredLine } from '@/utils/inputs';
import { saveCrewMember } from './services/saveCrewMember';

const crewForm = z.object({
  name: requiredLine(),
  firstRateCents: hourlyRateInCents(),
  active: z.boolean(),
  onPayroll: z.boolean(),
});

const SWITCHES = ['active', 'onPayroll'] as const;

async function loadMember(db: Db, crewId: string) {
  const member = await findCrewMember(db, crewId);
  return (
    member && {
      ...member,
      rate: await currentRate(db, crewId),
      hasHadRate: await hasHadRate(db, crewId),
      hasWorked: await hasEntries(db, crewId),
    }
  );
}

type LoadedMember = NonNullable<Awaited<ReturnType<typeof loadMember>>>;

function CrewEditor({ member }: { member?: LoadedMember }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(crewForm),
    defaultValues: {
      name: member?.name ?? '',
      firstRateCents: '',
      active: member?.active ?? true,
      onPayroll: member?.onPayroll ?? true,
    },
  });
  const allowLeaving = useUnsavedGuard(formState.isDirty);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  function startAnother(name: string) {
    showToast(t('crew.added', { name }));
    reset();
  }

  const save = useAction((next: (name: string) => void) =>
    handleSubmit(async (details) => {
      const saved = await saveCrewMember({ ...details, id: member?.id });
      if (saved.ok) next(details.name);
      else
        await tell({
          tone: 'wait',
          title: t('crew.onTheClock.title', { name: details.name }),
          message: t('crew.onTheClock.message'),
        });
    })(),
  );

  const remove = useAction(async ({ id, name }: LoadedMember) => {
    if (
      !(await confirm(
        {
          tone: 'stop',
          icon: 'trash',
          title: t('crew.removeTitle', { name }),
          message: t('crew.removeMessage'),
        },
        t('common.delete'),
      ))
    )
      return;
    await deleteCrewMember(database(), id);
    leave();
  });

  const footer = (
    <>
      <Button label={t('common.save')} onPress={() => save.run(leave)} />
      {!member && (
        <Button variant="plain" label={t('crew.saveAndAdd')} onPress={() => save.run(startAnother)} />
      )}
    </>
  );

  return (
    <Screen title={t(member ? 'crew.edit' : 'crew.new')} footer={footer}>
      <FormField
        control={control}
        name="name"
        label={t('crew.name')}
        hint={t('crew.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {member?.hasHadRate ? (
        <PickerField
          label={t('crew.rate')}
          hint={t('crew.rateHint')}
          value={member.rate === null ? t('crew.noRate') : format.money(member.rate)}
          icon="chevron-forward"
          onPress={() => navigation.navigate('RateEdit', { crewId: member.id })}
        />
      ) : (
        <FormField
          control={control}
          name="firstRateCents"
          label={t('crew.rate')}
          hint={t('crew.rateHint')}
          placeholder={t('common.optional')}
          inputMode="decimal"
        />
      )}
      <RowGroup>
        {SWITCHES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                label={t(`crew.${name}.label`)}
                detail={t(`crew.${name}.hint`)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </RowGroup>
      {member && !member.hasWorked && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('crew.remove')}
          onPress={() => remove.run(member)}
        />
      )}
    </Screen>
  );
}

function ExistingCrewEditor({ crewId }: { crewId: string }) {
  const member = useLiveQuery(['crewMember', 'payRate'], loadMember, crewId);
  return member ? <CrewEditor member={member} /> : <MissingRecord record={member} />;
}

export function CrewEditScreen({ route }: ScreenProps<'CrewEdit'>) {
  return route.params?.crewId ? <ExistingCrewEditor crewId={route.params.crewId} /> : <CrewEditor />;
}
