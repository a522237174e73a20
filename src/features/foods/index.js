export { RatingBadge } from './components/RatingBadge';
export { useVerdicts } from './hooks/useTolerances';
