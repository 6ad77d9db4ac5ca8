import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listJobs } from '@/database/jobs';
import type { Db } from '@/database/schema';
import { distanceM, isInside, type Position } from '@/domain/fences';
import type { Job } from '@/domain/records/job';
import { matchesSearch } from '@/domain/text';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { distanceText } from '@/utils/locationWords';
import { SearchField } from './Field';
import { Pill } from './Pill';
import { RadioRow } from './Rows';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 7;
const MOST_SHOWN = 20;

async function listChoices(db: Db, includeArchived: boolean, from?: Position | null): Promise<Job[]> {
  const jobs = [
    ...(await listJobs(db, 'active')),
    ...(includeArchived ? await listJobs(db, 'archived') : []),
  ];
  if (!from) return jobs;
  return jobs
    .map((job) => ({ job, meters: distanceM(job, from) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ job }) => job);
}

interface JobPickerSheetProps {
  title?: string;
  selectedJobId?: string | null;
  /** Puts the nearest job first, and shows each one's distance. */
  near?: Position | null;
  includeArchived?: boolean;
  /** Called after `onClose`. */
  onPick(job: Job): void;
  onClose(): void;
}

export function JobPickerSheet({
  title,
  selectedJobId,
  near,
  includeArchived = false,
  onPick,
  onClose,
}: JobPickerSheetProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  // Held from opening, so that rows do not swap places under a thumb as the fix drifts.
  const [from] = useState(near);
  const jobs = useLiveQuery(['job'], listChoices, includeArchived, from);
  if (!jobs) return null;

  const found = jobs.filter((job) => matchesSearch(search, job.name, job.clientName, job.address));

  return (
    <Sheet title={title ?? t('jobs.choose')} onClose={onClose}>
      {jobs.length >= SEARCH_FROM && (
        <SearchField label={t('jobs.search')} value={search} onChange={setSearch} />
      )}
      <View role="radiogroup" aria-label={t('common.tabs.Jobs')}>
        {found.slice(0, MOST_SHOWN).map((job) => (
          <RadioRow
            key={job.id}
            label={job.name}
            detail={job.status === 'archived' ? t('jobs.archived') : job.address}
            selected={job.id === selectedJobId}
            onPress={() => {
              onClose();
              onPick(job);
            }}
          >
            {from && (
              <Pill
                tone={isInside(job, from) ? 'go' : 'neutral'}
                label={distanceText(distanceM(job, from))}
              />
            )}
          </RadioRow>
        ))}
      </View>
      {found.length === 0 && <Text color="muted">{t(jobs.length > 0 ? 'jobs.noMatch' : 'jobs.empty')}</Text>}
      {found.length > MOST_SHOWN && (
        <Text color="muted">{t('jobs.searchForMore', { count: found.length - MOST_SHOWN })}</Text>
      )}
    </Sheet>
  );
}
