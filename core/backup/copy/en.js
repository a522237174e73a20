export default {
  readme: `{{app}}: all your data, exported on {{date}}

This is health data and it is not encrypted. Keep it somewhere private.

Each CSV file is one table and opens in a spreadsheet. Its number of rows is in brackets.

{{files}}

An empty cell means not recorded, which is not the same as false or 0.
Dates and times are as your clock showed them. dayLogId is the date of the entry.
An apostrophe before text such as '- itchy keeps a spreadsheet from reading it as a formula or a date.

journal.json holds the same data exactly. To bring your journal back, in any account, choose this ZIP
under Settings, Export all data, Restore. Changes made to the CSV files are not restored.
`,
  newerTable: 'From a newer app ({{table}})',
  table: {
    User: 'Account',
    Profile: 'Profile',
    DayLog: 'Days',
    Meal: 'Meals',
    MealItem: 'Foods in meals',
    OwnFood: 'Own foods and dishes',
    Correction: 'Corrected readings',
    Symptom: 'Symptoms',
    Factor: 'Factors and medicines',
    FactorValue: 'Factor entries',
    Dose: 'Doses',
    DoseMark: 'Skipped doses',
    MedicinePlan: 'Medicine plans',
    Tolerance: 'Personal tolerances',
    Reintroduction: 'Reintroductions',
    ReintroCheck: 'Check-ins',
    Phase: 'Diet phases',
    Reminder: 'Reminders',
    Appointment: 'Appointments',
    Question: 'Questions for the doctor',
    Printout: 'Summaries printed for a visit',
    TestResult: 'Test results',
    WordChoice: 'Choices of what to leave out of a summary',
    ChatMessage: 'Assistant messages',
    MenuScan: 'Menu scans',
    Report: 'Reports',
  },
};
