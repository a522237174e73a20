export { ReintroductionPrompt } from './components/ReintroductionPrompt';
