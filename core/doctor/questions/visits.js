import { daysBetween } from '../../basics/dates.js';
import { byField } from '../../journal/days.js';
import { MOST_PRINTED_QUESTIONS } from '../../schema/doctor.js';
import { MAX_NOTE_LENGTH } from '../../schema/limits.js';
import { derivedRowId, putRow, removeRow } from '../../sync/changes.js';
import { nextVisit } from '../appointments.js';
import { answeredAt, changesToDrop, nextPosition, questionsAnsweredAt } from './list.js';
import { planQuestions, questionsToPrint, wordQuestions } from './suggestions.js';

/** @typedef {import('./list.js').Agenda} Agenda */

const LONGEST_WAIT_FOR_A_VISIT_DAYS = 60;

const latest = (printouts) => [...printouts].sort(byField('date')).at(-1);

/** One that was shared before any appointment was entered belongs to the first that follows it. */
function visitOf({ appointmentId, date }, agenda) {
  if (appointmentId) return agenda.appointments.find(({ id }) => id === appointmentId);
  const visit = nextVisit(agenda, date);
  return visit && daysBetween(date, visit.date) <= LONGEST_WAIT_FOR_A_VISIT_DAYS ? visit : undefined;
}

const printoutsFor = (visitId, agenda) => agenda.printouts.filter((each) => visitOf(each, agenda)?.id === visitId);

/** The summary that was last shared for a visit. @param {Agenda} agenda */
export const printoutFor = (visitId, agenda) => latest(printoutsFor(visitId, agenda));

const storable = (text) => (text ? [...text].slice(0, MAX_NOTE_LENGTH).join('') : null);

/** Keeps the dates and questions of the summary that has just been shared, in place of an earlier one for its visit. */
export function changesToKeepPrintout(facts, agenda, locale) {
  const { range, today } = facts;
  const visit = nextVisit(agenda, today);
  const earlier = printoutFor(visit?.id, agenda);
  const questions = questionsToPrint(planQuestions(facts, agenda, locale))
    .slice(0, MOST_PRINTED_QUESTIONS)
    .map(({ id, topic = null, text, evidence }) => ({ questionId: id, topic, text, evidence: storable(evidence) }));
  const fields = { date: today, appointmentId: visit?.id ?? null, firstDay: range.from, lastDay: range.to, questions };
  // Without a visit, an earlier day's summary may be that of one which is still to be entered.
  return [putRow('Printout', fields, visit || earlier?.date === today ? earlier?.id : undefined)];
}

/** A printed question that has since been deleted, or answered at another visit, takes its answer in a copy. */
function asPrinted({ questionId, topic, text, evidence }, printout, visitId, agenda) {
  const rowOf = (wanted) => agenda.questions.find(({ id }) => id === wanted);
  const stored = rowOf(questionId);
  const copyId = derivedRowId(`${printout.id}/${questionId}`);
  const isTaken = stored ? (answeredAt(stored, agenda)?.id ?? visitId) !== visitId : !topic;
  const row =
    isTaken || rowOf(copyId)?.answer
      ? { ...rowOf(copyId), id: copyId, isCopy: true }
      : { ...stored, id: questionId, isWithdrawn: Boolean(stored) && stored.position == null };
  return { ...row, topic, text, evidence };
}

/**
 * What a visit's sheet shows. `asked` holds what was printed for it and what was answered there, or the list as it
 * stood if there is neither. `others` can be answered too.
 * @param {{id: string, date: string}} visit It need not be stored, or have its stored date.
 * @param {Agenda} stored
 */
export function questionsAt(visit, facts, stored, locale) {
  const agenda = { ...stored, appointments: [...stored.appointments.filter(({ id }) => id !== visit.id), visit] };
  const printout = printoutFor(visit.id, agenda);
  const plan = planQuestions(facts, agenda, locale);
  const answered = wordQuestions(questionsAnsweredAt(visit.id, agenda), facts, locale);
  const isAhead = visit.date > facts.today;

  function unprinted() {
    if (isAhead) return [];
    if (answered.length > 0) return plan.chosen.filter(({ appointmentId }) => appointmentId === visit.id);
    return questionsToPrint({ ...plan, chosen: plan.chosen.filter(({ listedOn }) => !(listedOn > visit.date)) });
  }
  const isAmong = (questions) => (one) =>
    questions.some(({ id, topic }) => id === one.id || (topic && topic === one.topic && !one.answer));
  const besides = (questions, more) => more.filter((one) => !isAmong(questions)(one));

  const first = printout?.questions.map((each) => asPrinted(each, printout, visit.id, agenda)) ?? answered;
  const asked = [...first, ...besides(first, printout ? answered : unprinted())];
  return { printout, asked, others: isAhead ? [] : besides(asked, [...plan.chosen, ...plan.suggested]) };
}

/**
 * Saves the answers given at a visit. With the first of them, what was asked and left blank is marked as still open
 * from it. A later correction touches nothing but the answers that changed.
 * @param {{id: string, date: string}} visit
 * @param {ReturnType<typeof questionsAt>} questions
 * @param {Record<string, string>} answers What was typed, by question id.
 */
export function changesToRecordAnswers(visit, { printout, asked, others }, answers, agenda) {
  const typed = ({ id }) => answers[id].trim() || null;
  const changed = [...asked, ...others].filter((one) => one.id in answers && typed(one) !== (one.answer ?? null));
  if (changed.length === 0) return [];

  const isFiledLater = ({ appointmentId }) =>
    agenda.appointments.some(({ id, date }) => id === appointmentId && date > visit.date);
  const staysOpen = (one) => !changed.includes(one) && !one.isCopy && !one.isWithdrawn && !isFiledLater(one);
  const leftOpen = questionsAnsweredAt(visit.id, agenda).length === 0 ? asked.filter(staysOpen) : [];

  function fieldsOf(question, index) {
    const { topic, text, position, listedOn, isCopy } = question;
    const answer = changed.includes(question) ? { answer: typed(question) } : {};
    const appointmentId = answer.answer === null && listedOn > visit.date ? null : visit.id;
    if (isCopy) return { topic, text, appointmentId, ...answer };
    const joinsList = position == null && { topic, position: nextPosition(agenda) + index };
    return { ...joinsList, appointmentId, ...answer };
  }
  return [
    ...[...changed, ...leftOpen].map((question, index) => putRow('Question', fieldsOf(question, index), question.id)),
    ...(printout ? [putRow('Printout', { appointmentId: visit.id }, printout.id)] : []),
  ];
}

/** Its printouts and the questions answered there go with it. Unanswered ones stay on the list. */
export const changesToRemoveAppointment = (visitId, agenda) => [
  ...questionsAnsweredAt(visitId, agenda).flatMap(changesToDrop),
  ...printoutsFor(visitId, agenda).map(({ id }) => removeRow('Printout', id)),
  removeRow('Appointment', visitId),
];
