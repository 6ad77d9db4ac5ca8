import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LocationNotice } from '@/components/LocationNotice';
import { Pill } from '@/components/Pill';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useCompany } from '@/context/CompanyContext';
import { distanceM, isInside, type Fix } from '@/domain/fences';
import type { JobSite } from '@/domain/records/job';
import { dayOf } from '@/domain/timeZone';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useShortScreen } from '@/hooks/useShortScreen';
import { distanceText } from '@/utils/locationWords';

function LiveTime() {
  const format = useFormat();
  const { timeZone } = useCompany();
  const now = useNow();
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-t border-hairline pt-3">
      <Text variant="display" maxFontSizeMultiplier={1.2}>
        {format.time(now, timeZone)}
      </Text>
      <Text color="muted">{format.day(dayOf(now, timeZone), 'short')}</Text>
    </View>
  );
}

function FenceStatus({ job, fix }: { job: JobSite; fix: Fix }) {
  const { t } = useTranslation();
  const inside = isInside(job, fix);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Pill
        tone={inside ? 'go' : 'wait'}
        icon="location"
        label={t(inside ? 'clock.inside' : 'clock.outside')}
      />
      <Text variant="small" color="muted" className="shrink">
        {t('clock.fromPin', {
          distance: distanceText(distanceM(job, fix)),
          accuracy: Math.ceil(fix.accuracyM ?? 0),
        })}
      </Text>
    </View>
  );
}

interface SiteCardProps {
  job: JobSite;
  fix: Fix | null;
  onChangeJob(): void;
}

export function SiteCard({ job, fix, onChangeJob }: SiteCardProps) {
  const { t } = useTranslation();
  const isShort = useShortScreen();
  return (
    <Card className="gap-3">
      <Tappable
        label={t('clock.changeJob', { job: job.name })}
        onPress={onChangeJob}
        className="-my-2.5 flex-row items-center gap-1"
      >
        <Text variant="title" className="flex-1">
          {job.name}
        </Text>
        <Text variant="label" color="accent">
          {t('clock.change')}
        </Text>
        <Icon name="chevron-down" size={18} color="accent" />
      </Tappable>
      {fix ? <FenceStatus job={job} fix={fix} /> : <LocationNotice />}
      {!isShort && <LiveTime />}
    </Card>
  );
}
