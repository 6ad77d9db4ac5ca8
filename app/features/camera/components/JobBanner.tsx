import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { distanceM, isInside } from '@/domain/fences';
import type { BannerJob } from '@/domain/photos/filing';
import type { JobSite } from '@/domain/records/job';
import type { LiveLocation } from '@/store/liveLocation';
import { tones } from '@/theme/tones';
import type { Action, IconName } from '@/types/controls';
import { describeNoFix, distanceText, explainNoFix } from '@/utils/locationWords';

const LOOKS = {
  fence: { tone: 'go', icon: 'location' },
  hand: { tone: 'accent', icon: 'hand-left' },
  lastUsed: { tone: 'neutral', icon: 'time' },
  away: { tone: 'wait', icon: 'warning' },
} as const;

function BannerAction({ icon, ...action }: Action & { icon: IconName }) {
  return (
    <Tappable
      {...action}
      className="flex-row items-center gap-2.5 rounded-b-xl border-t border-page bg-wait-soft px-3"
    >
      <Icon name={icon} color="wait" />
      <Text variant="label" color="wait" maxFontSizeMultiplier={1.4} className="flex-1">
        {action.label}
      </Text>
      <Icon name="chevron-forward" size={16} color="wait" />
    </Tappable>
  );
}

interface JobBannerProps {
  banner: BannerJob<JobSite>;
  live: LiveLocation;
  onSwitch(): void;
  /** Given outside every fence. */
  onNewJob?(): void;
}

/** Names the job that the next shot goes to, and why. */
export function JobBanner({ banner: { job, filedBy }, live, onSwitch, onNewJob }: JobBannerProps) {
  const { t } = useTranslation();
  const { access, fix, usableFix } = live;
  const isAway = usableFix && !isInside(job, usableFix);
  const { tone, icon } = LOOKS[isAway ? 'away' : filedBy];
  const { soft, color } = tones[tone];
  const reasons = [t(`camera.why.${filedBy}`)];
  if (isAway) reasons.push(t('camera.away', { distance: distanceText(distanceM(job, usableFix)) }));
  if (access === 'granted' && !usableFix) {
    reasons.push(
      fix?.accuracyM
        ? t('camera.locatingWithin', { accuracy: distanceText(fix.accuracyM) })
        : t('camera.locating'),
    );
  }

  return (
    <View className={`rounded-xl ${soft}`}>
      <View className="flex-row items-center gap-2.5 py-2 pl-3 pr-2">
        <Icon name={icon} color={color} />
        <View aria-live="polite" className="flex-1">
          <Text role="heading" variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {job.name}
          </Text>
          <Text variant="small" color={color} maxFontSizeMultiplier={1.4}>
            {reasons.join(' · ')}
          </Text>
        </View>
        <Tappable
          label={t('camera.switchJob')}
          onPress={onSwitch}
          className="justify-center rounded-xl bg-card px-3"
        >
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {t('camera.switch')}
          </Text>
        </Tappable>
      </View>
      {onNewJob && <BannerAction icon="add-circle" label={t('camera.newJob.here')} onPress={onNewJob} />}
      {access && access !== 'granted' && (
        <BannerAction
          icon="location"
          label={access === 'unasked' ? t('camera.useLocation') : describeNoFix(live).title}
          onPress={explainNoFix}
        />
      )}
    </View>
  );
}
