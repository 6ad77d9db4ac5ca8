import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { flagsOf, type CardEntry } from '@/domain/payroll/timecards';

const TONES = { voided: 'stop', open: 'go', long: 'wait', edited: 'accent', unchecked: 'neutral' } as const;

export function EntryFlags({ entry }: { entry: CardEntry }) {
  const { t } = useTranslation();
  const flags = flagsOf(entry);
  if (flags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {flags.map((flag) => (
        <Pill key={flag} tone={TONES[flag]} label={t(`timesheet.flag.${flag}`)} />
      ))}
    </View>
  );
}
