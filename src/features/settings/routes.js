export const routes = [
  {
    name: 'Settings',
    path: 'settings',
    kind: 'page',
    load: () => import('./screens/SettingsScreen').then((m) => m.SettingsScreen),
  },
  {
    name: 'ReminderEditor',
    path: 'settings/reminder',
    kind: 'sheet',
    load: () => import('./screens/ReminderEditorScreen').then((m) => m.ReminderEditorScreen),
  },
];
