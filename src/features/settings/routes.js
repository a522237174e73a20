export const routes = [
  { name: 'Settings', path: 'settings', kind: 'page' },
  { name: 'ReminderEditor', path: 'settings/reminder', kind: 'sheet' },
];
