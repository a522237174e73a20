import {
  changesToKeepPrintout,
  changesToPick,
  changesToRecordAnswers,
  gatherFacts,
  planQuestions,
  questionsAt,
} from '#core/doctor/index.js';
import { assembleJournal } from '#core/journal/days.js';
import { firstDays, handwritten, offsets } from '../support/doctor/handwritten.js';

export const topicsOf = (questions) => questions.map(({ topic, text }) => topic ?? text);

/** A handwritten journal with the actions of Doctor prep. Each happens on its range's last day, by default the 28th. */
export function patient(profile) {
  const journal = handwritten(profile);
  const { records } = journal;
  const agenda = () => ({
    questions: records.Question,
    appointments: records.Appointment,
    printouts: records.Printout,
  });
  const facts = (range = firstDays(28)) => gatherFacts(assembleJournal(records), { range, today: range.to });
  const sheetOf = (visit) => questionsAt(visit, facts(), agenda(), 'en');

  function apply(changes) {
    for (const { table, rowId, fields, remove } of changes) {
      const row = { ...records[table].find(({ id }) => id === rowId), id: rowId, ...fields };
      records[table] = [...records[table].filter(({ id }) => id !== rowId), ...(remove ? [] : [row])];
    }
  }
  return {
    ...journal,
    agenda,
    facts,
    apply,
    sheetOf,
    at: (visit) => sheetOf(visit).asked,
    plan: (locale = 'en', range) => planQuestions(facts(range), agenda(), locale),
    pick: (topic) => apply(changesToPick(topic, agenda())),
    print: (range) => apply(changesToKeepPrintout(facts(range), agenda(), 'en')),
    answer(visit, index, text) {
      const sheet = sheetOf(visit);
      const { id } = [...sheet.asked, ...sheet.others][index];
      apply(changesToRecordAnswers(visit, sheet, { [id]: text }, agenda()));
    },
  };
}

/** One whose fourth week raises headache, flushing and getting worse. */
export function patientWithHeadaches() {
  const person = patient();
  offsets(5, 1, 20).forEach((day) => person.symptom(day, 'headache'));
  offsets(4, 1, 20).forEach((day) => person.symptom(day, 'flushing'));
  return person;
}
