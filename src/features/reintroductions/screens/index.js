export { TrialList } from '../components/TrialList';
export { ReintroductionsScreen } from './ReintroductionsScreen';
export { StartScreen } from './StartScreen';
export { TrialScreen } from './TrialScreen';
