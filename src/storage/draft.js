const PREFIX = 'draft:';

/** The keys, as `createDraft` takes them, of the saved drafts that begin with `start`. */
export async function readDraftKeys(store, start) {
  const rows = await store.list(['key'], 'SELECT key FROM local WHERE instr(key, ?) = 1', [PREFIX + start]);
  return rows.map(({ key }) => key.slice(PREFIX.length));
}

/**
 * Unsaved input. It changes in memory at once, so typing never waits, and the disk follows.
 * The snapshot is undefined until read, and null when there is no draft.
 */
export function createDraft(store, key) {
  const localKey = PREFIX + key;
  const listeners = new Set();
  let value;
  let resumed = false;
  let writing = false;
  let saving = false;

  function show(next) {
    value = next;
    resumed &&= next !== null;
    listeners.forEach((listener) => listener());
  }

  // A draft that cannot be written is still on screen, and saving the entry reports the failure.
  const write = (next) => store.local.set(localKey, next).catch(() => {});

  async function writeLatest() {
    if (writing) return;
    writing = true;
    let written;
    // A write queued behind the save would bring the draft back.
    while (written !== value && !saving) {
      written = value;
      await write(written);
    }
    writing = false;
  }

  async function load() {
    const saved = await store.local.get(localKey).catch(() => null);
    if (value !== undefined) return;
    resumed = true;
    show(saved);
  }

  return {
    getSnapshot: () => value,
    /** Whether it was left by an earlier visit, so that the user could take it for saved data. */
    isResumed: () => resumed,
    subscribe(listener) {
      listeners.add(listener);
      if (value === undefined) load();
      return () => listeners.delete(listener);
    },
    set(next) {
      show(next);
      writeLatest();
    },
    /** Queued at once, so that an editor opened next cannot read the old draft. */
    clear() {
      show(null);
      return write(null);
    },
    /**
     * Ends the draft in the transaction that saves it.
     * @param {(localKey: string) => Promise<boolean>} save Passes the key on to `store.commit` as `ends`.
     */
    async endWith(save) {
      saving = true;
      const saved = await save(localKey).finally(() => (saving = false));
      if (saved) show(null);
      else writeLatest();
      return saved;
    },
  };
}
