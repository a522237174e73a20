import { appText, idOf, isoDate, longWords, shortWords, sortPosition, yesOrNo } from './kinds.js';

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
    },
  },
};
