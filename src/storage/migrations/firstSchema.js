// Released files were made by this text, so it never changes. Later fields and tables come from core/schema.

const FIELDS = {
  Profile:
    'locale conditions tracksCycle timeZone consentedAt onboardedAt name birthDate allergies symptomsSince dietSince',
  DayLog: 'date sleepHours sleepQuality stress energy transit cycleDay menstruating noSymptoms',
  Meal: 'dayLogId type time note source freshness approximate',
  MealItem: 'mealId foodId freeText amount position',
  Symptom: 'dayLogId type intensity onset label durationMinutes approximate',
  Factor: 'name builtIn archived kind position usualDose',
  FactorValue: 'dayLogId factorId present note amount time',
  Dose: 'dayLogId factorId time amount rescue helped',
  Tolerance: 'foodId verdict source setAt',
  Reintroduction: 'foodId startDate days status verdict',
  ReintroCheck: 'reintroductionId dayIndex ate reaction note',
  Reminder: 'time days enabled',
  Appointment: 'date with reason',
  Question: 'topic text position dismissed appointmentId answer',
  ChatMessage: 'role text createdAt isAI emergency',
  MenuScan: 'imageKey status resultJson createdAt',
  Report: 'kind periodStart periodEnd text stats createdAt',
};

const INDEXES = [
  ['DayLog', 'date'],
  ['Meal', 'dayLogId'],
  ['MealItem', 'mealId'],
  ['Symptom', 'dayLogId'],
  ['FactorValue', 'dayLogId'],
  ['FactorValue', 'factorId', 'dayLogId'],
  ['Dose', 'dayLogId'],
  ['Dose', 'factorId', 'dayLogId'],
  ['ReintroCheck', 'reintroductionId'],
  ['ChatMessage', 'createdAt'],
];

function syncedTable([table, fields]) {
  const columns = fields.split(' ').map((field) => `"${field}" AS (payload ->> '$.${field}')`);
  return `CREATE TABLE ${table} (id TEXT PRIMARY KEY NOT NULL, payload TEXT NOT NULL, stamps TEXT NOT NULL, ${columns});`;
}

const index = ([table, ...columns]) => `CREATE INDEX ${table}_${columns[0]} ON ${table} (${columns});`;

export const FIRST_SCHEMA = `
  ${Object.entries(FIELDS).map(syncedTable).join('\n')}
  ${INDEXES.map(index).join('\n')}
  CREATE TABLE deletion (tableName TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (tableName, id)) WITHOUT ROWID;
  CREATE TABLE outbox (
    opId INTEGER PRIMARY KEY AUTOINCREMENT,
    tableName TEXT NOT NULL,
    id TEXT NOT NULL,
    entry TEXT NOT NULL,
    queuedAt TEXT NOT NULL,
    problem TEXT,
    UNIQUE (tableName, id)
  );
  CREATE TABLE local (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;
