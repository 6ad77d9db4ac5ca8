import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { INKS } from '@/domain/markup/drawing';
import { MARKUP_COLORS, MARKUP_TOOLS, type MarkupColor, type MarkupTool } from '@/domain/records/markup';
import type { IconName } from '@/types/controls';

const TOOL_ICONS: Record<MarkupTool, IconName> = {
  pen: 'pencil-outline',
  arrow: 'arrow-forward-outline',
  rectangle: 'square-outline',
  text: 'text-outline',
};

interface ChoiceProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function ToolChoice({ value, onChange }: ChoiceProps<MarkupTool>) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('markup.tools')} className="flex-row gap-1">
      {MARKUP_TOOLS.map((tool) => {
        const color = tool === value ? 'accent' : 'muted';
        return (
          <Tappable
            key={tool}
            role="radio"
            aria-checked={tool === value}
            label={t(`markup.tool.${tool}`)}
            onPress={() => onChange(tool)}
            className={`grow basis-12 items-center gap-0.5 rounded-xl py-1.5 ${tool === value ? 'bg-accent-soft' : 'bg-card'}`}
          >
            <Icon name={TOOL_ICONS[tool]} color={color} />
            <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`markup.tool.${tool}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

export function ColorChoice({ value, onChange }: ChoiceProps<MarkupColor>) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('markup.colors')} className="flex-1 flex-row gap-2">
      {MARKUP_COLORS.map((colour) => (
        <Tappable
          key={colour}
          role="radio"
          aria-checked={colour === value}
          label={t(`markup.color.${colour}`)}
          onPress={() => onChange(colour)}
          className={`h-12 w-12 rounded-full border-2 p-1 ${colour === value ? 'border-ink' : 'border-card'}`}
        >
          <View className="flex-1 rounded-full" style={{ backgroundColor: INKS[colour].color }} />
        </Tappable>
      ))}
    </View>
  );
}
