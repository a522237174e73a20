import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { DayEditor } from './screens/DayEditor';
import { SymptomEditor } from './screens/SymptomEditor';
import { TodayScreen } from './screens/TodayScreen';

// Today's editors are in the first bundle, so logging never waits for a download.
export const routes = [
  { name: 'Today', path: '', kind: 'tab', icon: NotebookPen, component: TodayScreen },
  { name: 'SymptomEditor', path: 'symptom', kind: 'sheet', component: SymptomEditor },
  { name: 'DayEditor', path: 'day/:part', kind: 'sheet', component: DayEditor },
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
