export { ReintroductionsScreen } from './ReintroductionsScreen';
export { StartScreen } from './StartScreen';
