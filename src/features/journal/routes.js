import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { loadDayEditor, loadSymptomEditor } from './hooks/useEditorsReady';
import { TodayScreen } from './screens/TodayScreen';

export const routes = [
  { name: 'Today', path: '', kind: 'tab', icon: NotebookPen, component: TodayScreen },
  { name: 'SymptomEditor', path: 'symptom', kind: 'sheet', load: loadSymptomEditor },
  { name: 'DayEditor', path: 'day/:part', kind: 'sheet', load: loadDayEditor },
  {
    name: 'Calendar',
    path: 'calendar',
    kind: 'sheet',
    load: () => import('./screens/CalendarSheet').then((m) => m.CalendarSheet),
  },
  {
    name: 'JournalSearch',
    path: 'search',
    kind: 'page',
    load: () => import('./screens/SearchScreen').then((m) => m.SearchScreen),
  },
];
