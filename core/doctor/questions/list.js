import { v5 as uuidFromName } from 'uuid';
import { putRow, removeRow } from '../../sync/changes.js';
import { byField } from '../../journal/days.js';

// Every device must derive the same id for the same topic, so this never changes.
const ID_NAMESPACE = 'b1f0a7de-5c34-4e0b-8a6f-2d9c41e7735a';

/**
 * The user's stored questions. One with a `topic` came from a suggestion; one with a `position` is on the list.
 * @typedef {{questions: object[], appointments: object[], printouts: object[]}} Agenda
 */

/** The appointment at which the question was answered, if it was. */
export const answeredAt = (question, { appointments }) =>
  question.answer ? appointments.find(({ id }) => id === question.appointmentId) : undefined;

export const isFirstOfTopic = ({ topic }, index, all) =>
  !topic || all.findIndex((other) => other.topic === topic) === index;

/** The list for the next appointment: whatever is unanswered, which is how questions carry over. */
export function openQuestions(agenda) {
  const open = agenda.questions
    .filter((question) => question.position != null && (question.topic || question.text))
    .filter((question) => !question.dismissed && !answeredAt(question, agenda))
    .sort(byField('position'));
  return open.filter(isFirstOfTopic);
}

export const questionsAnsweredAt = (appointmentId, { questions }) =>
  questions.filter((question) => question.answer && question.appointmentId === appointmentId).sort(byField('position'));

/**
 * The row that stands for a topic now, stored or not. Two devices that pick one suggestion write the same row,
 * and a topic that comes up again after its answer gets the next one.
 */
export function rowOfTopic(topic, agenda) {
  for (let round = 1; ; round += 1) {
    const id = uuidFromName(`${round}:${topic}`, ID_NAMESPACE);
    const stored = agenda.questions.find((question) => question.id === id);
    if (!stored || !answeredAt(stored, agenda)) return stored ?? { id };
  }
}

export const nextPosition = ({ questions }) =>
  questions.reduce((last, { position }) => Math.max(last, position ?? 0), 0) + 1;

const putTopic = (topic, fields, agenda) => [putRow('Question', { topic, ...fields }, rowOfTopic(topic, agenda).id)];

export const changesToPick = (topic, agenda, today) =>
  putTopic(topic, { position: nextPosition(agenda), dismissed: false, listedOn: today }, agenda);

export const changesToDismiss = (occasion, agenda) => putTopic(occasion, { dismissed: true, position: null }, agenda);

export const changesToAsk = (text, agenda, today) => [
  putRow('Question', { text, position: nextPosition(agenda), listedOn: today }),
];

/** A suggestion left in its own words goes on following the document's language. */
export const changesToReword = ({ id, suggestedText }, text) => [
  putRow('Question', { text: text === suggestedText ? null : text }, id),
];

/** A topic's row is cleared and not deleted, because a deleted id could never be picked again. */
export const changesToDrop = ({ id, topic }) => [
  topic
    ? putRow('Question', { position: null, text: null, appointmentId: null, answer: null }, id)
    : removeRow('Question', id),
];

/** Numbers the whole list afresh, since two devices can give two questions one position. */
export function changesToReorder(questionId, step, agenda) {
  const ids = openQuestions(agenda).map(({ id }) => id);
  const index = ids.indexOf(questionId);
  if (index < 0 || !ids[index + step]) return [];
  [ids[index], ids[index + step]] = [ids[index + step], ids[index]];
  return ids.map((id, place) => putRow('Question', { position: place + 1 }, id));
}
