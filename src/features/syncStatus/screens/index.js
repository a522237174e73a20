export { UnsentEntries } from '../components/UnsentEntries';
export { FailedChangesScreen as FailedChanges } from './FailedChangesScreen';
