export { JournalSearch } from './screens/JournalSearch';
