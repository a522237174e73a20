export { AssistantScreen as Assistant } from './AssistantScreen';
