import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { concerns, type PunchKind } from '@/domain/punches';
import { useShortScreen } from '@/hooks/useShortScreen';
import { tones } from '@/theme/tones';
import type { RosterPerson } from '../types';

const SIDE_BUTTONS = {
  startBreak: { icon: 'cafe-outline', tone: 'wait' },
  endBreak: { icon: 'play-outline', tone: 'go' },
  switchJob: { icon: 'swap-horizontal', tone: 'accent' },
  clockOut: { icon: 'power', tone: 'stop' },
} as const;

const SHADOW = { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.25)' };

interface PunchButtonsProps {
  ticked: RosterPerson[];
  jobId: string | undefined;
  isInside: boolean;
  now: number;
  busy: boolean;
  onPunch(kind: PunchKind): void;
}

/** The one big button, with whatever else the ticked people can do on either side. */
export function PunchButtons({ ticked, jobId, isInside, now, busy, onPunch }: PunchButtonsProps) {
  const { t } = useTranslation();
  const isShort = useShortScreen();
  const offers = (kind: PunchKind) => ticked.some(({ open }) => concerns(kind, open, jobId, now));
  const allOnTheClock = ticked.length > 0 && ticked.every(({ open }) => open);
  const allArriving = isInside && ticked.every(({ open }) => concerns('clockIn', open, jobId, now));
  const main = allOnTheClock && !allArriving ? 'clockOut' : 'clockIn';

  const side = (...kinds: (keyof typeof SIDE_BUTTONS)[]) => (
    <View className="flex-1 gap-1">
      {kinds
        .filter((kind) => kind !== main && offers(kind))
        .map((kind) => {
          const { soft, color } = tones[SIDE_BUTTONS[kind].tone];
          const label = t(`clock.action.${kind}`);
          return (
            <Tappable
              key={kind}
              label={label}
              onPress={() => onPunch(kind)}
              className={`items-center justify-center rounded-xl px-1 py-1.5 ${soft}`}
            >
              <Icon name={SIDE_BUTTONS[kind].icon} size={20} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={1.2} className="text-center">
                {label}
              </Text>
            </Tappable>
          );
        })}
    </View>
  );

  return (
    <View className="flex-row items-center gap-2">
      {ticked.length > 0 ? (
        side('startBreak', 'endBreak')
      ) : (
        <Text variant="small" color="muted" maxFontSizeMultiplier={1.2} className="flex-1">
          {t('clock.pickFirst')}
        </Text>
      )}
      <Tappable
        label={t(`clock.action.${main}`)}
        disabled={ticked.length === 0}
        aria-busy={busy}
        onPress={() => onPunch(main)}
        className={`${isShort ? 'h-[88px] w-[88px]' : 'h-28 w-28'} items-center justify-center rounded-full px-2 ${main === 'clockIn' ? 'bg-go-fill' : 'bg-stop-fill'}`}
        style={SHADOW}
      >
        <Icon name={busy ? 'hourglass-outline' : 'power'} size={isShort ? 26 : 36} color="white" />
        <Text
          variant={isShort ? 'label' : 'strong'}
          color="white"
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          {t(`clock.action.${main}`)}
        </Text>
      </Tappable>
      {side('switchJob', 'clockOut')}
    </View>
  );
}
