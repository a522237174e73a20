import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { TodayScreen } from './screens/TodayScreen';

export const routes = [
  { name: 'Today', path: '', kind: 'tab', icon: NotebookPen, component: TodayScreen },
  { name: 'SymptomEditor', path: 'symptom', kind: 'sheet' },
  { name: 'DayEditor', path: 'day/:part', kind: 'sheet' },
  { name: 'Calendar', path: 'calendar', kind: 'sheet' },
  { name: 'JournalSearch', path: 'search', kind: 'page' },
];
