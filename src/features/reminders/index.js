export { ReminderScheduler } from './components/ReminderScheduler';
export { askToRemind, useReminderPermission } from './hooks/useReminderPermission';
export { holdOnly } from './services/heldNotifications';
