// From release 1.0 to 1.1. Like the first script, it never changes once released.

const STAMPED_DELETES = `
  ALTER TABLE deletion ADD COLUMN marks TEXT;
  UPDATE deletion SET marks = json_object('deletedAt', printf('%014d-00000000', 1000 * coalesce(
    (SELECT unixepoch(queuedAt) FROM outbox WHERE outbox.tableName = deletion.tableName AND outbox.id = deletion.id), 0)));
  CREATE TABLE setAside (row TEXT PRIMARY KEY NOT NULL, until REAL NOT NULL);`;

// 1.0 dropped what it did not know of a pull, so everything is pulled once more.
const NEWER_DATA = `
  CREATE TABLE unknownRow (
    tableName TEXT NOT NULL, id TEXT NOT NULL, payload TEXT NOT NULL, stamps TEXT NOT NULL, marks TEXT,
    PRIMARY KEY (tableName, id)
  );
  ALTER TABLE outbox ADD COLUMN waits INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX outbox_waits ON outbox (opId) WHERE waits;
  INSERT INTO local SELECT 'sync.pullAgain', 'true' FROM local WHERE key = 'sync.since';`;

const NEW_ENTRY = `'begun', '0'`;

const moveDraft = (pattern, route, params) => `
  UPDATE local SET key = 'draft:editor/' || json_object('name', '${route}', 'params', json_object(${params}))
  WHERE key GLOB '${pattern}';`;

const moveDraftsById = (prefix, route, param) =>
  moveDraft(`${prefix}*`, route, `'${param}', substr(key, ${prefix.length + 1})`);

const DRAFTS_BY_ROUTE = `
  UPDATE local SET key = 'draft:editor/' || json_set(substr(key, 14), '$.params.begun', '0')
  WHERE (key GLOB 'draft:editor/{"name":"MealEditor"*' AND key NOT GLOB '*"mealId":"*')
     OR (key GLOB 'draft:editor/{"name":"SymptomEditor"*' AND key NOT GLOB '*"symptomId":"*');
  ${moveDraft('draft:doctor.background', 'DoctorBackground', '')}
  ${moveDraft('draft:doctor.question.new', 'DoctorQuestion', NEW_ENTRY)}
  ${moveDraft('draft:doctor.appointment.new', 'DoctorAppointment', NEW_ENTRY)}
  ${moveDraft('draft:newFactor', 'NewFactor', NEW_ENTRY)}
  ${moveDraftsById('draft:doctor.question.', 'DoctorQuestion', 'questionId')}
  ${moveDraftsById('draft:doctor.appointment.', 'DoctorAppointment', 'appointmentId')}
  ${moveDraftsById('draft:factor/', 'FactorSettings', 'factorId')}`;

export const SECOND_SCHEMA = STAMPED_DELETES + NEWER_DATA + DRAFTS_BY_ROUTE;
