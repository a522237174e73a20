// What a test can do to the phone around the app.
export const network = {
  isConnected: false,
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: network.isConnected });
    return () => {};
  },
};

export const region = { timeZone: 'Europe/Berlin' };

/** The phone's files, by address. */
export const disk = new Map();

/** Where Android's Expo Go puts printed and picked files. The app can neither see, read nor delete them. */
export const UNSCOPED_CACHE = 'file:///expo-go-cache';

class DiskEntry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  paths = () => [...disk.keys()].filter((path) => path.startsWith(this.uri));
  get exists() {
    return !this.uri.startsWith(UNSCOPED_CACHE) && this.paths().length > 0;
  }
  existing() {
    if (!this.exists) throw new Error(`No access to ${this.uri}`);
    return this;
  }
  create() {}
  write = (bytes, { encoding } = {}) => disk.set(this.uri, encoding === 'base64' ? atob(bytes) : bytes);
  bytes = async () => disk.get(this.existing().uri);
  delete = () =>
    this.existing()
      .paths()
      .forEach((path) => disk.delete(path));
}

export const fileSystem = { File: DiskEntry, Directory: DiskEntry, Paths: { cache: 'file:///cache' } };
