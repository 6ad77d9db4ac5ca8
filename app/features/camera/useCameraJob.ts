import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { shotsBorneOut } from '@/domain/photos/filing';
import type { JobSite } from '@/domain/records/job';
import { useActiveJob } from '@/hooks/useActiveJob';
import type { MainTabRoutes } from '@/types/routes/core';
import { useLateFix } from './useLateFix';
import { changeShots, endVisit, useVisit } from './visit';

/** The job on Camera's banner. It also keeps this visit's shots in step with each fix. */
export function useCameraJob() {
  const navigation = useNavigation<BottomTabNavigationProp<MainTabRoutes, 'Camera'>>();
  // A pick lives in the route, whether it was made here or on the way from Job Detail.
  const pickedId = useRoute<RouteProp<MainTabRoutes, 'Camera'>>().params?.jobId;
  const { live, jobs, active: banner, pickJob } = useActiveJob(pickedId);
  const fix = live.usableFix;
  const pickedThisVisit = pickedId !== undefined && pickedId === banner?.job.id;

  useLateFix(fix, jobs);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        endVisit();
        navigation.setParams({ jobId: undefined });
      }),
    [navigation],
  );

  // Whether a pick was made inside its own fence shows only once there is a fix.
  const canPlacePick = pickedThisVisit && fix !== null;
  const placePick = useEffectEvent(() => banner && pickJob(banner.job));
  useEffect(() => {
    if (canPlacePick) placePick();
  }, [canPlacePick]);

  useEffect(() => {
    if (banner && fix) changeShots(shotsBorneOut(useVisit.getState().shots, banner, fix), { inDoubt: false });
  }, [banner, fix]);

  function pick(job: JobSite) {
    pickJob(job);
    navigation.setParams({ jobId: job.id });
  }

  return { live, jobs, banner, fix, pickedThisVisit, pick };
}
