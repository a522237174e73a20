export { TrialList } from '../components/TrialList';
export { ReintroductionsScreen as Reintroductions } from './ReintroductionsScreen';
export { StartScreen as StartReintroduction } from './StartScreen';
export { TrialScreen as PastReintroduction } from './TrialScreen';
