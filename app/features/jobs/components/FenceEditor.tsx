import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { FenceMap } from '@/device/FenceMap';
import { distanceM, isInside, type Fence, type Point, type Position } from '@/domain/fences';
import { useOnline } from '@/hooks/useOnline';
import { useColors } from '@/theme/useTheme';
import { distanceText } from '@/utils/locationWords';
import { FencePlan, PLAN_HEIGHT } from './FencePlan';

interface FenceEditorProps {
  fence: Fence | null;
  you: Position | null;
  onMovePin(point: Point): void;
  onUseLocation(): void;
}

export function FenceEditor({ fence, you, onMovePin, onUseLocation }: FenceEditorProps) {
  const { t } = useTranslation();
  const { accent } = useColors();
  // A weak signal counts as online but loads no tiles, so the plan stays one tap away.
  const [prefersPlan, setPrefersPlan] = useState(false);
  const hasMap = useOnline() && FenceMap !== null;
  const showsMap = hasMap && !prefersPlan;

  function draw() {
    const label = fence ? t('jobs.map.label', { radius: fence.radiusM }) : t('jobs.map.empty');
    if (FenceMap && showsMap)
      return (
        <FenceMap fence={fence} label={label} color={accent} showsYou={you !== null} onMovePin={onMovePin} />
      );
    return fence ? (
      <FencePlan fence={fence} label={label} you={you} onMovePin={onMovePin} />
    ) : (
      <EmptyState icon="location-outline" title={label} />
    );
  }

  return (
    <View className="gap-2">
      <View
        className="justify-center overflow-hidden rounded-xl border border-hairline bg-card"
        style={{ height: PLAN_HEIGHT }}
      >
        {draw()}
        <View className="absolute bottom-3 right-3 gap-2">
          {hasMap && (
            <IconButton
              icon={prefersPlan ? 'map-outline' : 'disc-outline'}
              label={t(prefersPlan ? 'jobs.map.showMap' : 'jobs.map.showPlan')}
              onPress={() => setPrefersPlan(!prefersPlan)}
            />
          )}
          <IconButton
            variant="primary"
            icon="locate"
            label={t('jobs.form.useLocation')}
            onPress={onUseLocation}
          />
        </View>
      </View>
      {(fence || showsMap) && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption" color="muted" className="shrink">
            {t(fence ? 'jobs.map.hint' : 'jobs.map.emptyHint')}
          </Text>
          {fence && you && (
            <Pill
              tone={isInside(fence, you) ? 'go' : 'wait'}
              label={t('jobs.map.youAway', { distance: distanceText(distanceM(fence, you)) })}
            />
          )}
        </View>
      )}
    </View>
  );
}
