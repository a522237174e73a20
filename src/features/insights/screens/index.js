export { InsightsScreen as Insights } from './InsightsScreen';
