/** A browser rings no reminders. */
export const ReminderScheduler = () => null;
