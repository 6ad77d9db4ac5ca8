import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
} from 'expo-media-library';
import { Platform } from 'react-native';
import type { LibraryPhoto, PhotoLibrary, TimeSpan } from './photoLibrary.types';

const PAGE_SIZE = 500;

async function* pagesBy(field: AssetField, span: TimeSpan | null) {
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const images = new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
    const page = await (span ? images.gte(field, span.from).lt(field, span.before) : images)
      .orderBy({ key: field, ascending: false })
      .limit(PAGE_SIZE)
      .offset(offset)
      .exeForMetadata();
    yield page;
    if (page.length < PAGE_SIZE) return;
  }
}

async function* pagesIn(span: TimeSpan | null) {
  yield* pagesBy(AssetField.CREATION_TIME, span);
  // Android gives no creation time to a picture without EXIF, such as one that the crew texted in.
  if (!span || Platform.OS !== 'android') return;
  for await (const page of pagesBy(AssetField.MODIFICATION_TIME, span))
    yield page.filter(({ creationTime }) => !creationTime);
}

async function placeOf(id: string) {
  const place = await new Asset(id).getLocation();
  return place ? { lat: place.latitude, lng: place.longitude } : null;
}

async function read({ id, filename, creationTime, modificationTime }: AssetMetadata): Promise<LibraryPhoto> {
  return {
    id,
    fileName: filename ?? '',
    takenAt: creationTime ?? modificationTime ?? 0,
    place: await placeOf(id).catch(() => null),
    previewUri: () => id,
    async openOriginal() {
      const asset = new Asset(id);
      const uri = await asset.getUri();
      // iOS dates a picture that holds no capture time by when it was saved.
      const tags = await asset.getExif();
      const timeSource = creationTime && (tags['{Exif}'] ?? tags).DateTimeOriginal ? 'capture' : 'file';
      return { uri, timeSource, place: await placeOf(id) };
    },
  };
}

export const photoLibrary: PhotoLibrary = {
  isCameraRoll: true,
  async access() {
    const { granted, canAskAgain, accessPrivileges } = await getPermissionsAsync(false, ['photo']);
    if (!granted) return canAskAgain ? 'askable' : 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'full';
  },
  requestAccess: () => requestPermissionsAsync(false, ['photo']),
  choosePhotos: () => presentPermissionsPicker(['photo']).then(() => true),
  watch(onChange) {
    const subscription = addListener(onChange);
    return () => subscription.remove();
  },
  async *list(span) {
    // A photo that arrives between two pages pushes one that is already listed onto the next.
    const listed = new Set<string>();
    for await (const page of pagesIn(span)) {
      const fresh = page.filter(({ id }) => !listed.has(id));
      fresh.forEach(({ id }) => listed.add(id));
      yield fresh.map((asset) => () => read(asset));
    }
  },
};
