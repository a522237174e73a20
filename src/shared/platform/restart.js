import { reloadAppAsync } from 'expo';

/**
 * Starts the app afresh, once the store has finished its queued writes. On Android, expo-sqlite's connections outlive
 * a reload, so one that was inside a transaction would keep the journal locked until the app is force-stopped.
 * @param {{close: () => Promise<void>} | null} store Null when nobody is signed in.
 */
export async function restartApp(store) {
  await store?.close().catch(() => {});
  await reloadAppAsync();
}
