import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '@/components/Rows';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useCompany } from '@/context/CompanyContext';
import { useFormat } from '@/hooks/useFormat';
import type { FoundPhoto } from '../types';

interface FoundCellProps {
  photo: FoundPhoto;
  ticked: boolean;
  onTick(photos: FoundPhoto[], ticked: boolean): void;
}

export const FoundCell = memo(function FoundCell({ photo, ticked, onTick }: FoundCellProps) {
  const format = useFormat();
  const { timeZone } = useCompany();
  const [idWithoutPreview, setIdWithoutPreview] = useState<string>();
  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      label={`${photo.fileName}, ${format.dayAndTime(photo.takenAt, timeZone)}`}
      onPress={() => onTick([photo], !ticked)}
      className="flex-1 justify-end overflow-hidden rounded-xl bg-field"
    >
      {idWithoutPreview === photo.id ? (
        <Text variant="caption" color="muted" numberOfLines={2} className="m-2">
          {photo.fileName}
        </Text>
      ) : (
        <Image
          source={{ uri: photo.previewUri() }}
          recyclingKey={photo.id}
          cachePolicy="memory"
          accessibilityLabel=""
          onError={() => setIdWithoutPreview(photo.id)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="absolute left-1.5 top-1.5 rounded-md bg-card">
        <CheckMark checked={ticked} />
      </View>
    </Tappable>
  );
});
