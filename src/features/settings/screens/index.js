export { ReminderEditorScreen as ReminderEditor } from './ReminderEditorScreen';
export { SettingsScreen as Settings } from './SettingsScreen';
