/** A closed page cannot wake itself without a push service, so reminders set here ring only on the user's phone. */
export const Reminders = {
  schedule: async () => {},
  cancel: async () => {},
  scheduled: async () => [],
  permission: async () => 'unavailable',
  onTap: () => () => {},
};
