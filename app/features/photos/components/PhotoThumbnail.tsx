import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { THUMBNAIL } from '../services/photoCopies';
import { MarkedPicture, type ShownPhoto } from './MarkedPicture';

/** Fills its parent, cropped, with the markup. The control around it carries the label. */
export function PhotoThumbnail({ photo }: { photo: ShownPhoto }) {
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden bg-field">
      <MarkedPicture
        photo={photo}
        size={THUMBNAIL}
        fit="cover"
        whenMissing={<Icon name="alert-circle-outline" color="muted" />}
      />
    </View>
  );
}
