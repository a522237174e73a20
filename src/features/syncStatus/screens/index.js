// One chunk for both, since Metro loads whatever two chunks share before Today.
export { UnsentEntries } from '../components/UnsentEntries';
export { FailedChangesScreen } from './FailedChangesScreen';
