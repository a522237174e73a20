export { FindingEvidence } from './components/FindingEvidence';
export { FoodHistory } from './components/FoodHistory';
export { SpanChoice } from './components/SpanChoice';
export { useRangeQuery } from './hooks/useRangeQuery';
export { useSpan } from './hooks/useSpan';
