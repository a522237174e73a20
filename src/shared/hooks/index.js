export { useFormats } from './useFormats';
export { useGo } from './useGo';
export { useProblemText } from './useProblemText';
export { useToday } from './useToday';
