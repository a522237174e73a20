export { BrowserAdvice } from './components/BrowserAdvice';
