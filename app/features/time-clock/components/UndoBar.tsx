import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { namesText } from '../punchWords';
import type { Punched } from '../services/punch';

interface UndoBarProps {
  punched: Punched;
  onUndo(): void;
}

export function UndoBar({ punched: { kind, names }, onUndo }: UndoBarProps) {
  const { t } = useTranslation();
  const done = t(`clock.did.${kind}`, { names: namesText(names), count: names.length });
  useAnnouncement(done);
  return (
    <View role="status" className="flex-row items-center rounded-xl bg-accent-soft pl-3">
      <Text variant="label" className="flex-1 py-2">
        {done}
      </Text>
      <Button variant="plain" icon="arrow-undo-outline" label={t('common.undo')} onPress={onUndo} />
    </View>
  );
}
