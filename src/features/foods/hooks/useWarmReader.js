import { useEffect } from 'react';
import { readerWarmUps } from '#core/foods/index.js';
import { useFormats } from '@/shared/hooks';

const PAUSE_MS = 60;

/** Builds the reader's indexes while the user reaches for the field, with time for drawing between them. */
export function useWarmReader() {
  const { locale } = useFormats();
  useEffect(() => {
    const timers = readerWarmUps(locale).map((job, at) => setTimeout(job, (at + 1) * PAUSE_MS));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [locale]);
}
