// expo-sqlite keeps its databases in a pool of six files, which it never grows, so a fifth user of one browser
// could not open a journal. At each page load it takes every file in its folder into the pool.
const POOL_FOLDER = 'expo-sqlite';
const UNUSED_FILE_BYTES = 4096;
// One for a new journal, one for its rollback file, and one in case a write is using the other just now.
const SPARE_FILES = 3;

async function addSpareFiles() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER);
  let spare = 0;
  for await (const handle of folder.values()) if ((await handle.getFile()).size <= UNUSED_FILE_BYTES) spare += 1;
  for (; spare < SPARE_FILES; spare += 1) await folder.getFileHandle(crypto.randomUUID(), { create: true });
}

/** Asks the browser not to clear the journal when the disk runs low, and leaves room for another. It may refuse both. */
export function reserveStorage() {
  Promise.allSettled([navigator.storage.persist(), addSpareFiles()]);
}

/**
 * Whether this is a tab of Safari's engine, which erases a site after 7 days without a visit unless it has agreed to
 * keep it. Only that engine has `standalone`, which is true once the app is opened from the Home Screen.
 */
export const erasesUnvisitedSites = async () => navigator.standalone === false && !(await navigator.storage.persist());
