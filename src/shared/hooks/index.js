export { useClock, useTimeNowOn, useTimeZone, useToday } from './useClock';
export { useDayName } from './useDayName';
export { useFormats } from './useFormats';
export { useGo } from './useGo';
export { useProblemText } from './useProblemText';
export { useRouteDate } from './useRouteDate';
export { useWeekdays } from './useWeekdays';
