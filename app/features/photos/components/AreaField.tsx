import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Field } from '@/components/Field';
import { listAreas } from '@/database/photos';
import { LIMITS } from '@/domain/limits';
import { settleArea, suggestAreas } from '@/domain/photos/areas';
import { oneLine } from '@/domain/text';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { tooLongMessage } from '@/utils/inputs';

const MOST_SUGGESTIONS = 12;

interface AreaFieldProps {
  jobId: string;
  value: string;
  onChange(value: string): void;
  /** For a tap on an earlier area, where that should do more than fill the field. */
  onPick?(value: string): void;
  error?: string;
}

/** Takes any text, and offers the areas that the job already has. */
export function AreaField({ jobId, value, onChange, onPick = onChange, error }: AreaFieldProps) {
  const { t } = useTranslation();
  const earlier = useLiveQuery(['photo', 'dailyNote'], listAreas, jobId) ?? [];
  const chosen = settleArea(value, earlier);
  const suggestions = suggestAreas(value, earlier).slice(0, MOST_SUGGESTIONS);

  return (
    <View className="gap-2">
      <Field
        label={t('photos.area.label')}
        placeholder={t('photos.area.example')}
        hint={t('photos.reachesReports')}
        error={error ?? tooLongMessage(oneLine(value), LIMITS.line)}
        value={value}
        onChangeText={onChange}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((area) => (
            <Chip
              key={area}
              label={area}
              selected={area === chosen}
              onPress={() => onPick(area === chosen ? '' : area)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
