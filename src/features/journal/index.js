export { TodayReadAhead } from './components/TodayReadAhead';
