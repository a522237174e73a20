import { useEffect, useState } from 'react';
import { setLanguage } from '@/shared/copy';

/**
 * The app follows Profile.locale, which only the user's own choice writes. Devices set to different languages
 * therefore never overwrite each other. Gives true once the first language is in place.
 */
export function useAccountLanguage(profile) {
  const [worded, setWorded] = useState(false);
  const loaded = profile !== undefined;
  const locale = profile?.locale;

  useEffect(() => {
    if (!locale) return;
    // A language that cannot be loaded must not lock the journal.
    const show = () => setWorded(true);
    setLanguage(locale).then(show, show);
  }, [locale]);

  if (loaded && !locale && !worded) setWorded(true);
  return worded;
}
