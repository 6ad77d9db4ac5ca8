import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chip, ChoiceChips } from '@/components/Chip';
import { DateRangeField } from '@/components/DateField';
import { Labeled } from '@/components/Field';
import { addDays, type Day, type DayRange } from '@/domain/calendar';
import {
  rangeOf,
  REPORT_AUDIENCES,
  REPORT_TEMPLATES,
  type ReportAudience,
  type ReportChoice,
  type ReportTemplate,
} from '@/domain/records/report';
import { REPORT_ICONS } from '../reportIcons';

const HALF = { flexBasis: '45%', flexGrow: 1, justifyContent: 'flex-start' } as const;
const PRESETS = ['today', 'yesterday', 'week', 'wholeJob'] as const;

interface ChoiceGridProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value;
  nameOf(value: Value): string;
  onChoose(value: Value): void;
}

/** Two by two, so that all four show on the narrowest phone. */
function ChoiceGrid<Value extends ReportAudience | ReportTemplate>({
  label,
  values,
  chosen,
  nameOf,
  onChoose,
}: ChoiceGridProps<Value>) {
  const hasLargeText = useWindowDimensions().fontScale > 1.15;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          style={hasLargeText ? undefined : HALF}
          label={nameOf(value)}
          icon={REPORT_ICONS[value]}
          selected={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  );
}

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
      <Labeled label={t('reports.audience')} hint={t(`reports.sees.${choice.audience}`)}>
        <ChoiceGrid
          label={t('reports.audience')}
          values={REPORT_AUDIENCES}
          chosen={choice.audience}
          nameOf={(audience) => t(`reportText.audience.${audience}`)}
          onChoose={(audience) => onChoose({ audience })}
        />
      </Labeled>
      <Labeled label={t('reports.template')}>
        <ChoiceGrid
          label={t('reports.template')}
          values={REPORT_TEMPLATES}
          chosen={choice.template}
          nameOf={(template) => t(`reportText.template.${template}`)}
          onChoose={(template) => onChoose({ template })}
        />
      </Labeled>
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
