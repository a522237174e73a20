export { DayCheckIns } from './components/DayCheckIns';
export { FoodTrials } from './components/FoodTrials';
export { ReintroductionPrompt } from './components/ReintroductionPrompt';
export { useTrialText } from './hooks/useTrialText';
export { useTrials } from './hooks/useTrials';
