import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { loadMealEditor } from './hooks/useMealEditorReady';
import { DayEditor } from './screens/DayEditor';
import { SymptomEditor } from './screens/SymptomEditor';
import { TodayScreen } from './screens/TodayScreen';

// Today's editors are in the first bundle, so logging never waits for a download. Today fetches the meal editor itself.
export const routes = [
  { name: 'Today', path: '', kind: 'tab', icon: NotebookPen, component: TodayScreen },
  { name: 'MealEditor', path: 'meal', kind: 'sheet', load: loadMealEditor },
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
