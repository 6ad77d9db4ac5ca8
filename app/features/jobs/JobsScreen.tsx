import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/Field';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { ActionTile, TileRow } from '@/components/Tiles';
import { useCompany } from '@/context/CompanyContext';
import { listJobsByActivity, listJobSites } from '@/database/jobs';
import { nearestFence } from '@/domain/fences';
import { matchesSearch } from '@/domain/text';
import { dayOf } from '@/domain/timeZone';
import { BackupReminder } from '@/features/backup/components/BackupReminder';
import { useDayName } from '@/hooks/useDayName';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useLiveLocation, watchLocation } from '@/store/liveLocation';
import { JobCard } from './components/JobCard';

const FIRST_PAGE = 20;

function useJobIdHere(): string | undefined {
  useFocusEffect(watchLocation);
  const sites = useLiveQuery(['job'], listJobSites);
  return useLiveLocation(({ usableFix }) =>
    usableFix && sites ? nearestFence(sites, usableFix)?.id : undefined,
  );
}

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, name: companyName } = useCompany();
  const dayName = useDayName();
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(FIRST_PAGE);
  const jobs = useLastLoaded(
    useLiveQuery(['job', 'photo', 'timeEntry', 'dailyNote'], listJobsByActivity, search ? null : limit),
  );
  // Queries run in turn, and this one reads every job, so it follows the first page.
  const jobIdHere = useJobIdHere();
  const addJob = () => navigation.navigate('JobEdit');

  const tools = (
    <View className="mb-4 gap-4">
      <BackupReminder />
      <TileRow>
        <ActionTile
          icon="journal-outline"
          label={t('dailyLog.title')}
          onPress={() => navigation.navigate('DailyLog')}
        />
        <ActionTile
          green
          icon="images-outline"
          label={t('jobs.sifter')}
          onPress={() => navigation.navigate('Sifter')}
        />
      </TileRow>
      <SearchField label={t('jobs.search')} value={search} onChange={setSearch} />
    </View>
  );

  return (
    <Screen
      title={t('common.tabs.Jobs')}
      subtitle={companyName}
      left={null}
      right={<IconButton variant="primary" icon="add" label={t('jobs.add')} onPress={addJob} />}
      scrolls={jobs?.length === 0}
    >
      {jobs?.length === 0 && (
        <EmptyState
          icon="briefcase-outline"
          title={t('jobs.empty')}
          message={t('jobs.emptyHint')}
          action={{ label: t('jobs.addFirst'), onPress: addJob }}
        />
      )}
      {jobs && jobs.length > 0 && (
        <List
          data={jobs.filter((job) =>
            matchesSearch(search, job.name, job.clientName, job.address, ...job.referenceLines),
          )}
          keyExtractor={(job) => job.id}
          onEndReached={() => jobs.length >= limit && setLimit(limit * 2)}
          ListHeaderComponent={tools}
          ListEmptyComponent={<EmptyState icon="search" tone="neutral" title={t('jobs.noMatch')} />}
          renderItem={({ item: job }) => (
            <JobCard
              job={job}
              isHere={job.id === jobIdHere}
              lastActiveDay={dayName(dayOf(job.lastActivityAt, timeZone))}
              onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
