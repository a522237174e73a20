export { RatingBadge } from './components/RatingBadge';
export { TestCautions } from './components/TestCautions';
export { useWarmReader } from './hooks/useWarmReader';
