import { Icon } from '@/components/Icon';
import { Tappable, type TappableProps } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { IconName } from '@/types/controls';

interface OverlayButtonProps extends TappableProps {
  icon: IconName;
  caption?: string;
}

/** A round button that reads on top of any picture. */
export function OverlayButton({ icon, caption, ...props }: OverlayButtonProps) {
  return (
    <Tappable className="h-12 w-12 items-center justify-center rounded-full bg-[#000000B3]" {...props}>
      <Icon name={icon} size={caption ? 18 : 24} color="white" />
      {caption ? (
        <Text variant="caption" color="white" maxFontSizeMultiplier={1}>
          {caption}
        </Text>
      ) : null}
    </Tappable>
  );
}
