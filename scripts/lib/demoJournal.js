import { shiftDate } from '#core/basics/dates.js';
import { generateJournal } from '../../test/support/generateJournal.js';

const SIX_MONTHS = 183;

/** Six generated months that end on `today`, with tomato as a real trigger, one visit behind and one ahead. */
export function demoJournal(today) {
  const records = generateJournal({
    days: SIX_MONTHS,
    endDate: today,
    seed: 5,
    trigger: 'tomato',
    sensitiveTo: ['alcohol'],
  });
  Object.assign(records.Profile[0], { name: 'Demo Patient', birthDate: '1988-04-12', allergies: 'Penicillin (rash)' });
  records.Appointment = [
    { id: 'demo-last-visit', date: shiftDate(today, -70), with: 'Family doctor', reason: 'Flushing and headaches' },
    {
      id: 'demo-next-visit',
      date: shiftDate(today, 6),
      with: 'Allergy clinic',
      reason: 'Flares continue despite a low-histamine diet',
    },
  ];
  records.Question = [
    {
      id: 'demo-answered-question',
      text: 'Should I see a specialist?',
      position: 1,
      appointmentId: 'demo-last-visit',
      answer: 'Referred to the allergy clinic. Keep the journal until then.',
    },
  ];
  return records;
}
