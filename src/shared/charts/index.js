export { ComparisonBars } from './ComparisonBars';
export { DayColumns } from './DayColumns';
