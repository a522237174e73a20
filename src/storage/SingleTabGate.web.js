import AppWindow from 'lucide-react-native/icons/app-window';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconDisc } from '@/shared/components';
import { space, themedStyles } from '@/shared/theme';

// SQLite's files can be open in one tab only, and a tab that tries second stays broken until it is reloaded.
const LOCK = 'journal-database';
// On a reload the page that is going still holds the lock for a moment.
const PATIENCE_MS = 400;

const listeners = new Set();
// Browsers offer locks, and the files, only on https and localhost.
let state = navigator.locks ? 'asking' : 'insecure';

function moveTo(next) {
  state = next;
  listeners.forEach((listener) => listener());
}

function askForLock(hasFiles, onHeld) {
  const answer = async (next) => moveTo((await hasFiles) ? next : 'noStorage');
  const timer = setTimeout(() => answer('elsewhere'), PATIENCE_MS);
  return navigator.locks.request(LOCK, () => {
    clearTimeout(timer);
    onHeld();
    answer('held');
    // The browser lets go when the tab closes.
    return new Promise(() => {});
  });
}

// A private window of Firefox or Safari has locks and no files. Say so before the person has made an account.
async function findFiles() {
  await navigator.storage.getDirectory();
}

const lockHeld = new Promise((resolve) => {
  if (state !== 'asking') return;
  const hasFiles = findFiles().then(
    () => true,
    () => false,
  );
  askForLock(hasFiles, resolve).catch(() => moveTo('noStorage'));
});

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves once this tab may open the database. */
export const untilOnlyTab = () => lockHeld;

export function SingleTabGate({ children }) {
  const { t } = useTranslation('syncStatus');
  const styles = useStyles();
  const current = useSyncExternalStore(subscribe, () => state);
  if (current === 'held') return children;
  if (current === 'asking') return null;
  return (
    <View style={styles.page}>
      <IconDisc icon={AppWindow} size={64} />
      <AppText variant="title" level={1} centered>
        {t(`gate.${current}.title`)}
      </AppText>
      <AppText tone="muted" centered style={styles.explanation}>
        {t(`gate.${current}.text`)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.page,
  },
  explanation: { width: 360 },
}));
