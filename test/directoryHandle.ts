/** A browser's directory handle, in memory. */
export function aDirectoryHandle() {
  const children = new Map();

  function child(name: string, kind: string, create?: () => object) {
    if (!children.has(name) && create) children.set(name, create());
    if (!children.has(name)) throw new DOMException('Not found', 'NotFoundError');
    if (children.get(name).kind !== kind) throw new DOMException('Another kind', 'TypeMismatchError');
    return children.get(name);
  }

  return {
    kind: 'directory',
    permission: 'granted',
    async queryPermission() {
      return this.permission;
    },
    getDirectoryHandle: async (name, { create }) => child(name, 'directory', create && aDirectoryHandle),
    getFileHandle: async (name, { create }) => child(name, 'file', create && aFileHandle),
    keys: () => children.keys(),
    async removeEntry(name: string) {
      if (!children.delete(name)) throw new DOMException('Not found', 'NotFoundError');
    },
  };
}

function aFileHandle() {
  let saved = new Uint8Array();
  return {
    kind: 'file',
    getFile: async () => ({ arrayBuffer: async () => saved.slice().buffer }),
    async createWritable() {
      let written = saved;
      return { write: async (bytes) => (written = bytes.slice()), close: async () => (saved = written) };
    },
  };
}
