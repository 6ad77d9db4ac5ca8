import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { JobPickerSheet } from '@/components/JobPickerSheet';
import { Loading } from '@/components/Loading';
import { nearestFence, type Position } from '@/domain/fences';
import { useCrewMode } from '@/store/crewMode';
import { rememberLastUsed } from '@/store/jobChoice';
import { CameraBody } from './components/CameraBody';
import { JobBanner } from './components/JobBanner';
import { MoveOffer } from './components/MoveOffer';
import { NewJobSheet } from './components/NewJobSheet';
import { NoJobYet } from './components/NoJobYet';
import { SpaceNotice } from './components/SpaceNotice';
import { useCameraAccess } from './useCameraAccess';
import { useCameraJob } from './useCameraJob';

const EDGE = 8;

export function CameraScreen() {
  const insets = useSafeAreaInsets();
  const isOwner = !useCrewMode().on;
  const access = useCameraAccess();
  const { live, jobs, banner, fix, pickedThisVisit, pick } = useCameraJob();
  const [choosingJob, setChoosingJob] = useState(false);
  // Held from the tap, so that losing the fix does not close the sheet on a half-typed name.
  const [newJobAt, setNewJobAt] = useState<Position>();
  if (!jobs) return <Loading />;

  const startNewJob = isOwner && fix && !nearestFence(jobs, fix) ? () => setNewJobAt(fix) : undefined;

  return (
    <>
      {banner ? (
        <View className="flex-1 gap-2 bg-page" style={{ padding: EDGE, paddingTop: insets.top + EDGE }}>
          <ScrollView
            className="max-h-[50%] shrink-0 grow-0"
            contentContainerClassName="gap-2"
            alwaysBounceVertical={false}
          >
            <JobBanner
              banner={banner}
              live={live}
              onSwitch={() => setChoosingJob(true)}
              onNewJob={startNewJob}
            />
            <SpaceNotice />
            <MoveOffer banner={banner} fix={fix} jobs={jobs} />
          </ScrollView>
          <CameraBody access={access} moment={{ banner, fix, pickedThisVisit }} />
        </View>
      ) : (
        <NoJobYet onNewJob={startNewJob} />
      )}
      {choosingJob && (
        <JobPickerSheet
          selectedJobId={banner?.job.id}
          near={fix}
          onPick={pick}
          onClose={() => setChoosingJob(false)}
        />
      )}
      {newJobAt && (
        <NewJobSheet
          here={newJobAt}
          // Its fence takes over by itself, unless an earlier pick stands in the way.
          onCreated={(job) => (pickedThisVisit ? pick(job) : rememberLastUsed(job.id))}
          onClose={() => setNewJobAt(undefined)}
        />
      )}
    </>
  );
}
