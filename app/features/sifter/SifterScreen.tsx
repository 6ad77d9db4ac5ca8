import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { JobPickerSheet } from '@/components/JobPickerSheet';
import { Screen } from '@/components/Screen';
import { photoLibrary } from '@/device/photoLibrary';
import type { Job } from '@/domain/records/job';
import { useToday } from '@/hooks/useNow';
import { FoundList } from './components/FoundList';
import { last30Days, RangeChoice } from './components/RangeChoice';
import { ScanNotices } from './components/ScanNotices';
import { StoppableProgress } from './components/StoppableProgress';
import type { FoundPhoto } from './types';
import { useFiling } from './useFiling';
import { useScan } from './useScan';

export function SifterScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const scan = useScan(last30Days(today));
  const filing = useFiling();
  // Nothing starts ticked: a personal photo taken near a job must not slip into its reports.
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string>>(new Set());
  const [jobForUnmatched, setJobForUnmatched] = useState<Job>();
  const [picking, setPicking] = useState<'toKeep' | 'toFile'>();

  const { findings } = scan;
  const photos = useMemo(
    () => findings?.photos.filter(({ id }) => !filing.filedIds.has(id)) ?? [],
    [findings, filing.filedIds],
  );
  const ticked = photos.filter(({ id }) => tickedIds.has(id));

  const tick = useCallback((changed: FoundPhoto[], on: boolean) => {
    setTickedIds((ids) => {
      const next = new Set(ids);
      changed.forEach(({ id }) => (on ? next.add(id) : next.delete(id)));
      return next;
    });
  }, []);

  function file(job = jobForUnmatched) {
    if (!job && ticked.some((photo) => !photo.job)) return setPicking('toFile');
    // The next unmatched photos may well belong to another job.
    setJobForUnmatched(undefined);
    void filing.file(ticked, job);
  }

  const footer = filing.progress ? (
    <StoppableProgress
      label={t('sifter.filing', filing.progress)}
      {...filing.progress}
      onStop={filing.stop}
    />
  ) : (
    <>
      {scan.phase === 'running' && findings && (
        <StoppableProgress
          label={t('sifter.checked', { checked: findings.checked, total: findings.total })}
          done={findings.checked}
          total={findings.total}
          onStop={scan.stop}
        />
      )}
      {photos.length > 0 || scan.phase === 'running' ? (
        <Button
          label={ticked.length > 0 ? t('sifter.file', { count: ticked.length }) : t('sifter.tickToFile')}
          disabled={ticked.length === 0}
          onPress={file}
        />
      ) : (
        <Button
          icon="search"
          label={t(photoLibrary.isCameraRoll ? 'sifter.cameraRoll.start' : 'sifter.pickedFiles.start')}
          onPress={scan.start}
        />
      )}
    </>
  );

  return (
    <Screen title={t('jobs.sifter')} scrolls={false} footer={footer}>
      <FoundList
        photos={photos}
        tickedIds={tickedIds}
        onTick={tick}
        jobForUnmatched={jobForUnmatched}
        onChooseJob={() => setPicking('toKeep')}
        header={
          <View className="gap-3">
            <RangeChoice today={today} value={scan.range} onChange={scan.changeRange} />
            <ScanNotices scan={scan} photos={photos} />
          </View>
        }
      />
      {picking && (
        <JobPickerSheet
          title={t('sifter.unmatched.pickerTitle')}
          selectedJobId={jobForUnmatched?.id}
          includeArchived
          onPick={picking === 'toFile' ? file : setJobForUnmatched}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
