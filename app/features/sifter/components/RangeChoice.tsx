import { useTranslation } from 'react-i18next';
import { ChoiceChips, type Option } from '@/components/Chip';
import { DateRangeField } from '@/components/DateField';
import { addDays, type Day, type DayRange } from '@/domain/calendar';

const YEARS_OFFERED = 6;

export const last30Days = (today: Day): DayRange => ({ start: addDays(today, -29), end: today });

interface RangeChoiceProps {
  today: Day;
  /** Null is any date. */
  value: DayRange | null;
  onChange(range: DayRange | null): void;
}

export function RangeChoice({ today, value, onChange }: RangeChoiceProps) {
  const { t } = useTranslation();
  const options: Option<DayRange | null>[] = [
    { label: t('sifter.range.last30Days'), value: last30Days(today) },
    { label: t('sifter.range.anyDate'), value: null },
    ...Array.from({ length: YEARS_OFFERED }, (_, yearsAgo) => {
      const year = Number(today.slice(0, 4)) - yearsAgo;
      return {
        label: String(year),
        value: { start: `${year}-01-01`, end: yearsAgo > 0 ? `${year}-12-31` : today },
      };
    }),
  ];
  return (
    <>
      <ChoiceChips
        label={t('sifter.range.shortcuts')}
        hideLabel
        scrolls
        options={options.map(({ label }, index) => ({ label, value: index }))}
        value={options.findIndex(
          (option) => option.value?.start === value?.start && option.value?.end === value?.end,
        )}
        onChange={(index) => onChange(options[index]?.value ?? null)}
      />
      {value && (
        <DateRangeField label={t('sifter.range.dates')} value={value} latest={today} onChange={onChange} />
      )}
    </>
  );
}
