import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { JobPickerSheet } from '@/components/JobPickerSheet';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { ActionTile, TileRow } from '@/components/Tiles';
import { listCrew } from '@/database/crew';
import type { Db } from '@/database/schema';
import { listOpenEntries } from '@/database/timeEntries';
import { isInside } from '@/domain/fences';
import { useActiveJob } from '@/hooks/useActiveJob';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useCrewMode } from '@/store/crewMode';
import { CrewShortcuts } from './components/CrewShortcuts';
import { OverdueNotice } from './components/OverdueNotice';
import { PersonCard } from './components/PersonCard';
import { PunchPanel } from './components/PunchPanel';
import { SiteCard } from './components/SiteCard';
import { untickAll } from './ticks';
import type { RosterPerson } from './types';
import { useCrewModeSwitch } from './useCrewModeSwitch';

const Gap = () => <View className="h-2" />;

async function loadRoster(db: Db): Promise<RosterPerson[]> {
  const openEntries = new Map((await listOpenEntries(db)).map((entry) => [entry.crewId, entry]));
  return (await listCrew(db))
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ id, name, open: openEntries.get(id) }));
}

export function TimeClockScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isOwner = !useCrewMode().on;
  const crewMode = useCrewModeSwitch();
  const { live, active, pickJob } = useActiveJob();
  const roster = useLiveQuery(['crewMember', 'timeEntry', 'break', 'job'], loadRoster);
  const [pickingJob, setPickingJob] = useState(false);
  const [job, fix] = [active?.job, live.usableFix];

  useFocusEffect(useCallback(() => untickAll, []));

  const ownerAction = (label: string, screen: 'JobEdit' | 'CrewEdit') =>
    isOwner ? { label, onPress: () => navigation.navigate(screen) } : undefined;
  const addCrew = ownerAction(t('crew.add'), 'CrewEdit');

  const top = (
    <View className="mb-3 gap-3">
      {isOwner && roster && <OverdueNotice roster={roster} now={now} />}
      {job ? (
        <SiteCard job={job} fix={fix} onChangeJob={() => setPickingJob(true)} />
      ) : (
        <Notice
          title={t('clock.refused.noJob.title')}
          message={t('clock.refused.noJob.message')}
          action={ownerAction(t('jobs.add'), 'JobEdit')}
        />
      )}
      {isOwner ? (
        <TileRow>
          <ActionTile
            icon="calendar-outline"
            label={t('clock.timesheet')}
            onPress={() => navigation.navigate('Timesheet')}
          />
          <ActionTile
            green
            icon="people-outline"
            label={t('crew.title')}
            onPress={() => navigation.navigate('Crew')}
          />
        </TileRow>
      ) : (
        <SectionTitle>{t('clock.crewMode.tapYourName')}</SectionTitle>
      )}
      {isOwner && roster && roster.length > 1 && <CrewShortcuts roster={roster} jobId={job?.id} />}
    </View>
  );

  const buttons = roster && roster.length > 0 && (
    <PunchPanel
      roster={roster}
      jobId={job?.id}
      isInside={Boolean(job && fix && isInside(job, fix))}
      now={now}
    />
  );

  return (
    <Screen
      title={t('common.tabs.TimeClock')}
      subtitle={isOwner ? null : t('clock.crewMode.title')}
      left={
        <IconButton
          icon={isOwner ? 'lock-open-outline' : 'lock-closed'}
          label={t(isOwner ? 'clock.crewMode.title' : 'clock.crewMode.leave')}
          onPress={() => {
            untickAll();
            void (isOwner ? crewMode.enter() : crewMode.leave());
          }}
        />
      }
      right={addCrew && <IconButton variant="primary" icon="person-add-outline" {...addCrew} />}
      scrolls={false}
      footer={buttons}
    >
      {roster && active !== undefined && (
        <List
          data={roster}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={top}
          ListEmptyComponent={
            <EmptyState
              icon="people-outline"
              title={t('crew.empty')}
              message={t('crew.emptyHint')}
              action={ownerAction(t('crew.addFirst'), 'CrewEdit')}
            />
          }
          renderItem={({ item: person }) => <PersonCard person={person} now={now} />}
        />
      )}
      {pickingJob && (
        <JobPickerSheet
          selectedJobId={job?.id}
          near={fix}
          onPick={pickJob}
          onClose={() => setPickingJob(false)}
        />
      )}
    </Screen>
  );
}
