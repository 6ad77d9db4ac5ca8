import { launchImageLibraryAsync } from 'expo-image-picker';

/** A picture's URI from the system's own picker, which needs no permission. Null when the user backs out. */
export async function pickLogo(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}
