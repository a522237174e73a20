export default {
  badge: {
    synced: 'Synced',
    syncing: 'Syncing…',
    stalled: 'Not synced',
    offline: 'Offline',
    pending: 'Pending {{number}}',
    failed: 'Failed {{number}}',
    receiving: 'Loading history: {{number}}%',
  },
  title: 'Sync',
  summary: {
    synced: 'Everything is saved on this device and in your account.',
    syncing: 'Your entries are saved on this device and are on their way to your account.',
    stalled:
      'Your entries are saved on this device. Sync tries again by itself. If this lasts, check that the device has free space.',
    offline:
      'The server cannot be reached. Keep logging: your entries are saved on this device and are sent by themselves later.',
    failed: 'The server refused the changes below. They are saved on this device only, until you edit or retry them.',
    receiving: 'Your history is arriving. You can log as usual in the meantime.',
  },
  syncNow: 'Sync now',
  failed: {
    heading: 'Failed changes',
    retry: 'Retry',
    retryAll: 'Retry all',
    edit: 'Edit',
    delete: 'Delete',
    spoken: '{{action}}: {{entry}}',
    deleted: 'Entry deleted',
    deletion: 'Deleted on this device',
    partial: 'Showing the latest {{shown}} of {{total}}.',
    accountFull:
      'Your account has reached its limit of {{limit}} MB. Delete entries or ask whoever runs your server for more space, then retry.',
    olderServer: 'The server does not know this kind of entry yet. Retry once it has been updated.',
  },
  table: {
    Profile: 'Profile',
    DayLog: 'Values for the day',
    Meal: 'Meal',
    MealItem: 'Food in a meal',
    Symptom: 'Symptom',
    Factor: 'Factor',
    FactorValue: 'Factor entry',
    Dose: 'Dose',
    Tolerance: 'Personal tolerance',
    Reintroduction: 'Reintroduction',
    ReintroCheck: 'Check-in',
    Reminder: 'Reminder',
    Appointment: 'Appointment',
    Question: 'Question for the doctor',
  },
  save: {
    failed: 'This could not be saved on your device. Check that it has free space, then try again.',
    deleted: 'This entry has been deleted, perhaps on another device. Add it as a new entry to keep it.',
  },
  newRelease: {
    title: 'A new version is ready',
    text: 'Updating takes a moment. Your entries are kept.',
    install: 'Update now',
  },
  homeScreen: {
    title: 'Add the journal to your Home Screen',
    text: 'After 7 days without a visit, this browser may sign you out and erase entries that have not synced. To prevent that, choose Share, then “Add to Home Screen” (on a Mac, “Add to Dock”), and sign in there.',
    showKey: 'Show my key',
    dismiss: 'Got it',
  },
  gate: {
    elsewhere: {
      title: 'Your journal is open in another tab',
      text: 'Carry on there, or close that tab and the journal will open here by itself.',
    },
    noStorage: {
      title: 'This window cannot keep your journal',
      text: 'Private windows do not let the app store anything. Open this address in a normal window. If this is one, allow this site to store data, or update your browser.',
    },
    insecure: {
      title: 'This address is not secure',
      text: 'The browser can only keep your journal on a secure page. Open the app at its https address, or on localhost.',
    },
  },
};
