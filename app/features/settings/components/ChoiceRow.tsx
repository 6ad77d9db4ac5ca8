import { useState } from 'react';
import { View } from 'react-native';
import type { Option } from '@/components/Chip';
import { RadioRow, Row } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import type { IconName } from '@/types/controls';

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  about?: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): unknown;
}

/** A setting with a few choices, which open in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  about,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [choosing, setChoosing] = useState(false);
  const choose = useAction(async (chosen: Value) => {
    setChoosing(false);
    await onChange(chosen);
  });

  return (
    <>
      <Row
        icon={icon}
        label={label}
        detail={options.find((option) => option.value === value)?.label}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          {about ? <Text color="muted">{about}</Text> : null}
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioRow
                key={option.value}
                label={option.label}
                selected={option.value === value}
                onPress={() => choose.run(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
