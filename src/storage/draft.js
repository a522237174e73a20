const PREFIX = 'draft:';

/** The keys, as `createDraft` takes them, of the saved drafts that begin with `start`. */
export async function readDraftKeys(store, start) {
  const rows = await store.query('SELECT key FROM local WHERE instr(key, ?) = 1', [PREFIX + start]);
  return rows.map(({ key }) => key.slice(PREFIX.length));
}

/**
 * An editor's unsaved input. It changes in memory at once, so typing never waits, and the disk follows.
 * The snapshot is undefined until read, and null when there is no draft.
 */
export function createDraft(store, key) {
  const localKey = PREFIX + key;
  const listeners = new Set();
  let value;
  let writing = null;

  function show(next) {
    value = next;
    listeners.forEach((listener) => listener());
  }

  // A draft that cannot be written is still on screen, and saving the entry reports the failure.
  const write = (next) => store.local.set(localKey, next).catch(() => {});

  async function writeLatest() {
    let written;
    while (written !== value) {
      written = value;
      await write(written);
    }
    writing = null;
  }

  async function load() {
    const saved = await store.local.get(localKey).catch(() => null);
    if (value === undefined) show(saved);
  }

  return {
    getSnapshot: () => value,
    subscribe(listener) {
      listeners.add(listener);
      if (value === undefined) load();
      return () => listeners.delete(listener);
    },
    set(next) {
      show(next);
      writing ??= writeLatest();
    },
    /** Queued at once, so that an editor opened next cannot read the old draft. */
    clear() {
      show(null);
      return write(null);
    },
  };
}
