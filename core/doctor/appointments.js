import { byField } from '../journal/days.js';

const inDateOrder = (appointments) => [...appointments].sort(byField('date'));

/** Today's appointment counts as the next one until the day is over. */
export const nextAppointment = (appointments, today) => inDateOrder(appointments).find(({ date }) => date >= today);

/** Newest first. */
export const pastAppointments = (appointments, today) =>
  inDateOrder(appointments)
    .filter(({ date }) => date < today)
    .reverse();

/** A visit is over once its day is, or once an answer from it has been noted. */
const isOver = ({ id, date }, { questions }, today) =>
  date < today || (date === today && questions.some(({ answer, appointmentId }) => answer && appointmentId === id));

/** The visit that a summary made today is for. @param {import('./questions/list.js').Agenda} agenda */
export const nextVisit = (agenda, today) =>
  inDateOrder(agenda.appointments).find((visit) => !isOver(visit, agenda, today));
