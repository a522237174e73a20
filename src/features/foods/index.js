export { RatingBadge } from './components/RatingBadge';
export { useItemRating } from './hooks/useItemRating';
export { useVerdicts } from './hooks/useTolerances';
export { useWarmReader } from './hooks/useWarmReader';
