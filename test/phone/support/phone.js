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

class DiskEntry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  paths = () => [...disk.keys()].filter((path) => path.startsWith(this.uri));
  get exists() {
    return this.paths().length > 0;
  }
  create() {}
  write = (bytes) => disk.set(this.uri, bytes);
  bytes = async () => disk.get(this.uri);
  delete = () => this.paths().forEach((path) => disk.delete(path));
}

export const fileSystem = { File: DiskEntry, Directory: DiskEntry, Paths: { cache: 'file:///cache' } };
