/** Asks the browser not to clear the journal when the disk runs low. It may say no. */
export function requestLastingStorage() {
  navigator.storage.persist().catch(() => {});
}
