export { RatingBadge, RatingTag } from './components/RatingBadge';
export { useVerdicts } from './hooks/useTolerances';
export { useWarmReader } from './hooks/useWarmReader';
