import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/Chip';
import { DateRangeField } from '@/components/DateField';
import { Text } from '@/components/Text';
import { addDays, type Day, type DayRange } from '@/domain/calendar';
import { rangeOf, REPORT_AUDIENCES, REPORT_TEMPLATES, type ReportChoice } from '@/domain/records/report';
import { REPORT_ICONS } from '../reportIcons';

const PRESETS = ['today', 'yesterday', 'week', 'wholeJob'] as const;

interface ChoiceFieldsProps {
  choice: ReportChoice;
  today: Day;
  wholeJob: DayRange;
  onChoose(changes: Partial<ReportChoice>): void;
}

export function ChoiceFields({ choice, today, wholeJob, onChoose }: ChoiceFieldsProps) {
  const { t } = useTranslation();
  const yesterday = addDays(today, -1);
  const ranges = {
    today: { start: today, end: today },
    yesterday: { start: yesterday, end: yesterday },
    week: { start: addDays(today, -6), end: today },
    wholeJob,
  };
  const chooseRange = ({ start, end }: DayRange) => onChoose({ rangeStart: start, rangeEnd: end });

  return (
    <>
      <View className="gap-1.5">
        <ChoiceChips
          label={t('reports.audience')}
          options={REPORT_AUDIENCES.map((value) => ({
            value,
            label: t(`reportText.audience.${value}`),
            icon: REPORT_ICONS[value],
          }))}
          value={choice.audience}
          onChange={(audience) => onChoose({ audience })}
        />
        <Text variant="small" color="muted">
          {t(`reports.sees.${choice.audience}`)}
        </Text>
      </View>
      <ChoiceChips
        label={t('reports.template')}
        options={REPORT_TEMPLATES.map((value) => ({
          value,
          label: t(`reportText.template.${value}`),
          icon: REPORT_ICONS[value],
        }))}
        value={choice.template}
        onChange={(template) => onChoose({ template })}
      />
      <View className="gap-2">
        <DateRangeField
          label={t('reports.dates')}
          value={rangeOf(choice)}
          latest={wholeJob.end}
          onChange={chooseRange}
        />
        <ChoiceChips
          scrolls
          hideLabel
          label={t('reports.quickDates')}
          options={PRESETS.map((value) => ({ value, label: t(`reports.range.${value}`) }))}
          value={PRESETS.find(
            (preset) => ranges[preset].start === choice.rangeStart && ranges[preset].end === choice.rangeEnd,
          )}
          onChange={(preset) => chooseRange(ranges[preset])}
        />
      </View>
    </>
  );
}
