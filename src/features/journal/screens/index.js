export { CalendarSheet as Calendar } from './CalendarSheet';
export { DayEditor } from './DayEditor';
export { SearchScreen as JournalSearch } from './SearchScreen';
export { SymptomEditor } from './SymptomEditor';
