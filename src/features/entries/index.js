// What the editors of meals and of symptoms share.
export { DayPartChips, WhenPicker } from './components/WhenPicker';
export { TimeCorrection } from './components/TimeCorrection';
export { useOtherDayText } from './hooks/useOtherDayText';
export { useStoredEntry } from './hooks/useStoredEntry';
export { useClockText, useTimeText } from './hooks/useTimeText';
