// Expo's own in-memory mock, plus the folder picker and Android's `content://` folders as its Kotlin code treats them.
const actual = jest.requireActual('expo-file-system');

type Document = { uri: string; name: string; parent?: Document; children?: Document[]; bytes?: Uint8Array };

const ON_PHONE = 'com.android.externalstorage.documents';
const documents = new Map<string, Document>();
const DEFAULTS = {
  granted: true,
  full: false,
  listingFails: (_name: string) => false,
};
let lastId = 0;

/** The URI of the folder that the user will pick. Null backs out. */
export const folderPicker: { uri: string | null } = { uri: null };

export const androidDrive = {
  ...DEFAULTS,
  /** How many documents have been looked at while JavaScript waited. */
  blockingLookups: 0,
  /** A cloud provider's ids are opaque, and the phone's are paths. */
  addFolder(where: 'phone' | 'cloud', name = 'Backups'): string {
    const id = where === 'phone' ? `primary%3A${name}` : `doc%3D${++lastId}`;
    const uri = `content://${where === 'phone' ? ON_PHONE : 'com.example.drive'}/tree/${id}/document/${id}`;
    documents.set(uri, { uri, name, children: [] });
    return uri;
  },
  allNames: () => [...documents.values()].map(({ name }) => name),
};

const documentAt = (uri: string) =>
  androidDrive.granted ? documents.get(uri.replace(/\/$/, '')) : undefined;

function existing(uri: string): Document {
  const document = documentAt(uri);
  if (!document) throw new Error(`uri '${uri}' does not exist`);
  return document;
}

const childrenOf = (folder?: Document) =>
  !folder?.children || androidDrive.listingFails(folder.name) ? [] : [...folder.children].reverse();

const everythingIn = (document: Document): Document[] => [
  document,
  ...(document.children ?? []).flatMap(everythingIn),
];

function addDocument(parent: Document, wanted: string, content: Partial<Document>): Document {
  let name = wanted;
  for (let count = 1; parent.children.some((child) => child.name === name); count++)
    name = `${wanted} (${count})`;
  const uri = parent.uri.includes(ON_PHONE)
    ? parent.uri + encodeURIComponent(`/${name}`)
    : parent.uri.replace(/[^/]+$/, `doc%3D${++lastId}`);
  const document = { uri, name, parent, ...content };
  parent.children.push(document);
  documents.set(uri, document);
  return document;
}

function deleteDocument(document: Document) {
  for (const { uri } of everythingIn(document)) documents.delete(uri);
  document.parent?.children.splice(document.parent.children.indexOf(document), 1);
}

class ContentFile extends actual.File {
  get exists() {
    return Boolean(documentAt(this.uri)?.bytes);
  }
  async bytes() {
    return existing(this.uri).bytes.slice();
  }
  write(bytes: Uint8Array) {
    const document = existing(this.uri);
    document.bytes = Uint8Array.of(...bytes, ...document.bytes.slice(bytes.length));
  }
  async copy(destination) {
    destination.write(new Uint8Array());
  }
  delete() {
    deleteDocument(existing(this.uri));
  }
}

class ContentDirectory extends actual.Directory {
  get exists() {
    return Boolean(documentAt(this.uri)?.children);
  }
  list() {
    const children = childrenOf(documentAt(this.uri));
    androidDrive.blockingLookups += children.length;
    return children.map(({ uri, bytes }) => (bytes ? new ContentFile(uri) : new ContentDirectory(`${uri}/`)));
  }
  info() {
    androidDrive.blockingLookups += everythingIn(existing(this.uri)).length;
    return { files: childrenOf(existing(this.uri)).map(({ name }) => name) };
  }
  create() {
    throw new Error('Directory.create function does not work with SAF content:// uris');
  }
  createDirectory(name: string) {
    return new ContentDirectory(`${addDocument(existing(this.uri), name, { children: [] }).uri}/`);
  }
  delete() {
    deleteDocument(existing(this.uri));
  }
}

const moveLocally = actual.File.prototype.move;

actual.File.prototype.move = async function (destination, options) {
  if (destination instanceof ContentFile) throw new Error('The destination was deleted before the copy');
  if (!(destination instanceof ContentDirectory)) return moveLocally.call(this, destination, options);
  const folder = existing(destination.uri);
  const clash = childrenOf(folder).find(({ name }) => name === this.name);
  if (clash && !options?.overwrite) throw new Error('Destination already exists');
  if (clash) deleteDocument(clash);
  const document = addDocument(folder, this.name, { bytes: await this.bytes() });
  if (androidDrive.full) {
    document.bytes = document.bytes.slice(0, document.bytes.length / 2);
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
  this.delete();
  this.uri = document.uri;
};

// Expo's mock counts writes where a phone reads its clock.
const writtenAt = new Map<string, number>();
const writeLocally = actual.File.prototype.write;

actual.File.prototype.write = function (...args) {
  writeLocally.apply(this, args);
  writtenAt.set(this.uri, Date.now());
};

Object.defineProperty(actual.File.prototype, 'lastModified', {
  get() {
    return writtenAt.get(this.uri) ?? null;
  },
});

const withContentUris = (Local, Content) =>
  new Proxy(Local, {
    construct: (_, parts) =>
      /^content:.*\/tree\//.test(parts[0].uri ?? parts[0]) ? new Content(...parts) : new Local(...parts),
  });

export const { Paths, FileMode } = actual;
export const File = withContentUris(actual.File, ContentFile);
export const Directory = withContentUris(actual.Directory, ContentDirectory);

Directory.pickDirectoryAsync = async () => {
  if (!folderPicker.uri) throw new Error('The file picker was cancelled by the user');
  return new Directory(folderPicker.uri);
};

export function resetStandIn() {
  documents.clear();
  folderPicker.uri = null;
  Object.assign(androidDrive, DEFAULTS);
}
