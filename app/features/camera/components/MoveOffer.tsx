import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Position } from '@/domain/fences';
import { suggestMove, type BannerJob } from '@/domain/photos/filing';
import type { JobSite } from '@/domain/records/job';
import { useAction } from '@/hooks/useAction';
import { announceMove } from '../announceMove';
import { moveShots } from '../services/refileShots';
import { changeShots, useVisit } from '../visit';

interface MoveOfferProps {
  banner: BannerJob<JobSite>;
  fix: Position | null;
  jobs: readonly JobSite[];
}

/** For shots that were filed before the phone knew which job it was on. */
export function MoveOffer({ banner, fix, jobs }: MoveOfferProps) {
  const { t } = useTranslation();
  const offer = suggestMove(useVisit().shots, banner, fix, jobs);
  const move = useAction(async () => offer && announceMove(await moveShots(offer.shots, offer.job)));
  if (!offer) return null;
  const { job, shots } = offer;
  const count = shots.length;
  const label = t('camera.offer.move', { count, job: job.name });

  return (
    <View aria-live="polite" className="flex-row items-center gap-2">
      <Tappable
        label={label}
        onPress={move.run}
        className="flex-1 flex-row items-center gap-2.5 rounded-xl bg-wait-fill px-3 py-1"
      >
        <Icon name="swap-horizontal" color="white" />
        <Text variant="label" color="white" numberOfLines={2} maxFontSizeMultiplier={1.4} className="flex-1">
          {label}
        </Text>
      </Tappable>
      <IconButton
        icon="close"
        label={t('camera.offer.leave', { count })}
        onPress={() => changeShots(shots, { inDoubt: false })}
      />
    </View>
  );
}
