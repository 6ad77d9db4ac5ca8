import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardTitle, TappableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { Job } from '@/domain/records/job';
import type { IconName } from '@/types/controls';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="muted" />
      <Text variant="small" color="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface JobCardProps {
  job: Job;
  isHere: boolean;
  lastActiveDay: string;
  onPress(): void;
}

export function JobCard({ job, isHere, lastActiveDay, onPress }: JobCardProps) {
  const { t } = useTranslation();
  const status = t(isHere ? 'jobs.here' : `jobs.${job.status}`);
  const photos = t('common.photoCount', { count: job.photoCount });
  const activity = t('jobs.lastActivity', { when: lastActiveDay });
  return (
    <TappableCard
      label={[job.name, status, job.address, photos, activity].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <CardTitle title={job.name}>
        {isHere && <Pill tone="go" icon="location" label={status} />}
        {job.status === 'archived' && <Pill label={status} />}
      </CardTitle>
      {job.address ? (
        <Text variant="small" color="muted">
          {job.address}
        </Text>
      ) : null}
      <View className="mt-3 flex-row flex-wrap gap-x-4 gap-y-1">
        <Fact icon="images-outline" text={photos} />
        <Fact icon="time-outline" text={activity} />
      </View>
    </TappableCard>
  );
}
