import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const onAndroid = Platform.OS === 'android';

const untouched = () => ({
  assets: [],
  /** `all`, `limited`, `none` or `undetermined`. */
  access: 'undetermined',
  /** What the user says when the system asks. */
  answer: 'all',
  /** The names of the assets whose original was asked for, which iOS downloads from iCloud. */
  fetched: new Set(),
  /** Awaited before each location is read. */
  beforeLocation: async (_asset) => {},
  listeners: new Set<() => void>(),
});

export const cameraRoll = {
  ...untouched(),
  /** `capturedAt` and `place` are the picture's EXIF. Limited access shows only the `allowed` ones. */
  add({ filename, capturedAt = null, savedAt = capturedAt, mediaType = 'image', ...rest }) {
    const number = this.assets.length + 1;
    const id = onAndroid ? `content://media/external/images/media/${number}` : `ph://${number}/L0/001`;
    const creationTime = capturedAt ?? (onAndroid ? null : savedAt);
    this.assets.push({
      id,
      filename,
      mediaType,
      capturedAt,
      creationTime,
      modificationTime: savedAt,
      ...rest,
    });
    return this.assets.at(-1);
  },
};

export function resetStandIn() {
  Object.assign(cameraRoll, untouched());
}

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MODIFICATION_TIME: 'modificationTime',
  MEDIA_TYPE: 'mediaType',
};
export const MediaType = { IMAGE: 'image' };

const visibleAssets = () =>
  cameraRoll.assets.filter(
    ({ allowed }) => cameraRoll.access === 'all' || (cameraRoll.access === 'limited' && allowed),
  );

function requireDeclared(kinds) {
  if (onAndroid && String(kinds) !== 'photo')
    throw new Error('That permission is not declared in AndroidManifest');
}

export async function getPermissionsAsync(_writeOnly, kinds = ['photo']) {
  requireDeclared(kinds);
  const granted = ['all', 'limited'].includes(cameraRoll.access);
  return {
    granted,
    canAskAgain: cameraRoll.access !== 'none',
    accessPrivileges: granted ? cameraRoll.access : 'none',
  };
}

export function requestPermissionsAsync(writeOnly, kinds) {
  if (cameraRoll.access === 'undetermined') cameraRoll.access = cameraRoll.answer;
  return getPermissionsAsync(writeOnly, kinds);
}

/** The user allows every photo. Android answers after that; iOS answers at once and then tells its listeners. */
export async function presentPermissionsPicker(kinds = ['photo', 'video']) {
  requireDeclared(kinds);
  const allowAll = () => cameraRoll.assets.forEach((asset) => (asset.allowed = true));
  if (onAndroid) return allowAll();
  setTimeout(() => {
    allowAll();
    cameraRoll.listeners.forEach((listener) => listener());
  }, 200);
}

export function addListener(listener) {
  cameraRoll.listeners.add(listener);
  return { remove: () => cameraRoll.listeners.delete(listener) };
}

export class Query {
  rows = visibleAssets();
  first = 0;
  most = Infinity;

  // As in SQL, a missing value passes no comparison.
  where(field, passes) {
    this.rows = this.rows.filter((asset) => asset[field] !== null && passes(asset[field]));
    return this;
  }
  eq = (field, wanted) => this.where(field, (value) => value === wanted);
  gte = (field, least) => this.where(field, (value) => value >= least);
  lt = (field, bound) => this.where(field, (value) => value < bound);
  limit = (most) => Object.assign(this, { most });
  offset = (first) => Object.assign(this, { first });
  orderBy({ key, ascending }) {
    this.rows.sort((a, b) => (a[key] - b[key]) * (ascending ? 1 : -1));
    return this;
  }
  async exeForMetadata() {
    return this.rows
      .slice(this.first, this.first + this.most)
      .map(({ id, filename, mediaType, creationTime, modificationTime }) => ({
        id,
        filename,
        mediaType,
        creationTime,
        modificationTime,
      }));
  }
}

function find(id) {
  const asset = visibleAssets().find((candidate) => candidate.id === id);
  if (!asset) throw new Error(`Asset not found: ${id}`);
  return asset;
}

function fetchOriginal(id) {
  const asset = find(id);
  cameraRoll.fetched.add(asset.filename);
  return asset;
}

export class Asset {
  constructor(id) {
    this.id = id;
  }
  async getLocation() {
    const asset = find(this.id);
    await cameraRoll.beforeLocation(asset);
    return asset.place ? { latitude: asset.place.lat, longitude: asset.place.lng } : null;
  }
  async getUri() {
    const { filename, bytes } = fetchOriginal(this.id);
    const file = new File(Paths.cache, filename);
    file.write(new Uint8Array(bytes));
    return file.uri;
  }
  async getExif() {
    const { capturedAt } = fetchOriginal(this.id);
    const tags = capturedAt
      ? {
          DateTimeOriginal: new Date(capturedAt)
            .toISOString()
            .slice(0, 19)
            .replaceAll('-', ':')
            .replace('T', ' '),
        }
      : {};
    return onAndroid ? tags : { '{Exif}': tags };
  }
}
