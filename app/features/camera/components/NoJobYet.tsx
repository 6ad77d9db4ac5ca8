import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LocationNotice } from '@/components/LocationNotice';
import { Screen } from '@/components/Screen';
import { useCrewMode } from '@/store/crewMode';

/** Camera with no active job to file to. `onNewJob` is given once there is a fix to pin one on. */
export function NoJobYet({ onNewJob }: { onNewJob?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = !useCrewMode().on;
  const addJob = onNewJob
    ? { label: t('camera.newJob.here'), onPress: onNewJob }
    : { label: t('jobs.add'), onPress: () => navigation.navigate('JobEdit') };

  return (
    <Screen title={t('common.tabs.Camera')} left={null} footer={isOwner && <Button icon="add" {...addJob} />}>
      <EmptyState
        icon="camera-outline"
        title={t('camera.noJob.title')}
        message={t(isOwner ? 'camera.noJob.owner' : 'camera.noJob.crew')}
      />
      {isOwner && <LocationNotice />}
    </Screen>
  );
}
