import {
  appKey,
  appText,
  groupOf,
  idOf,
  integer,
  isoDate,
  listOf,
  longWords,
  ownName,
  shortWords,
  sortPosition,
  yesOrNo,
} from './kinds.js';

export const PRIVACY_SWITCHES = ['name', 'cycle', 'alcohol', 'notes'];
export const MAX_MINUTES_AFTER_ONSET = 7 * 24 * 60;
export const MOST_PRINTED_QUESTIONS = 50;

const printedQuestion = groupOf(
  { questionId: appKey(128), topic: appText(200), text: longWords, evidence: longWords },
  ['questionId', 'text'],
);

/** @type {Record<string, import('./tables.js').Table>} */
export const DOCTOR_TABLES = {
  Appointment: {
    required: ['date'],
    namedBy: ['with'],
    editor: () => ['DoctorPrep'],
    fields: { date: isoDate, with: shortWords, reason: longWords },
  },
  Question: {
    required: [],
    namedBy: ['text'],
    editor: () => ['DoctorPrep'],
    fields: {
      topic: appText(200),
      text: longWords,
      position: sortPosition,
      dismissed: yesOrNo,
      appointmentId: idOf('Appointment'),
      answer: longWords,
      listedOn: isoDate,
    },
  },
  // A summary that was shared. It has no appointment if none had been entered by then.
  Printout: {
    required: ['date', 'firstDay', 'lastDay', 'questions'],
    together: ['date', 'firstDay', 'lastDay', 'questions'],
    editor: () => ['DoctorPrep'],
    fields: {
      date: isoDate,
      appointmentId: idOf('Appointment'),
      firstDay: isoDate,
      lastDay: isoDate,
      questions: listOf(MOST_PRINTED_QUESTIONS, printedQuestion),
    },
  },
  // Not `dated`, since a result belongs in every later summary, and does not make its day a logged one.
  TestResult: {
    list: 'testResults',
    orderBy: 'date',
    required: ['date', 'name', 'value'],
    // One device's value with another's unit would be a result that no laboratory gave.
    together: ['value', 'unit', 'range'],
    namedBy: ['name'],
    editor: ({ id }) => ['DoctorResult', { resultId: id }],
    fields: {
      date: isoDate,
      name: ownName(),
      // Text, because "<3" and "negative" are values too.
      value: ownName(),
      unit: shortWords,
      range: shortWords,
      duringEpisode: yesOrNo,
      minutesAfterOnset: integer(0, MAX_MINUTES_AFTER_ONSET),
    },
  },
  // Whether one text of the user's is left out while a switch is off, or `always`. Null means not yet seen.
  // The id is a hash of the text, so that no copy of the words outlives a deleted entry.
  WordChoice: {
    keyed: true,
    required: [],
    editor: () => ['DoctorPreview'],
    fields: Object.fromEntries([...PRIVACY_SWITCHES, 'always'].map((name) => [name, yesOrNo])),
  },
};
