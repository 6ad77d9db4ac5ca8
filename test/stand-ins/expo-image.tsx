import { File } from 'expo-file-system';
import { View } from 'react-native';
import sharp from 'sharp';

export const Image = (props) => <View {...props} />;

Image.loadAsync = async (uri: string, { maxWidth, maxHeight }) => ({
  bytes: await sharp(Buffer.from(await new File(uri).bytes()), { limitInputPixels: false })
    .autoOrient()
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .toBuffer(),
  release() {},
});
