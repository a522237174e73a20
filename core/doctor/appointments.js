import { byField } from '../journal/days.js';

/** @typedef {import('./questions/list.js').Agenda} Agenda */

const inDateOrder = (appointments) => [...appointments].sort(byField('date'));

/** A visit is over once its day is, or once an answer from it has been noted. */
const isOver = ({ id, date }, { questions }, today) =>
  date < today || (date === today && questions.some(({ answer, appointmentId }) => answer && appointmentId === id));

/** The nearest first. @param {Agenda} agenda */
export const comingVisits = (agenda, today) =>
  inDateOrder(agenda.appointments).filter((visit) => !isOver(visit, agenda, today));

/** The visit that a summary made today is for. @param {Agenda} agenda */
export const nextVisit = (agenda, today) => comingVisits(agenda, today)[0];

/** The newest first. @param {Agenda} agenda */
export const pastVisits = (agenda, today) =>
  inDateOrder(agenda.appointments)
    .filter((visit) => isOver(visit, agenda, today))
    .reverse();
