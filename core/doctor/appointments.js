import { byField } from '../journal/days.js';

const inDateOrder = (appointments) => [...appointments].sort(byField('date'));

/** Today's appointment counts as the next one until the day is over. */
export const nextAppointment = (appointments, today) => inDateOrder(appointments).find(({ date }) => date >= today);

/** Newest first. */
export const pastAppointments = (appointments, today) =>
  inDateOrder(appointments)
    .filter(({ date }) => date < today)
    .reverse();
