import { shiftDate } from '#core/basics/dates.js';
import { catalogueFactor } from '#core/factors/index.js';
import { generateJournal } from '../../test/support/generateJournal.js';
import { simulatedPerson } from '../../test/support/people/index.js';
import { dayRecordsOf } from '../../test/support/people/records.js';

const SIX_MONTHS = 183;
const PERSON = {
  causes: ['tomato'],
  symptoms: ['flushing', 'headache', 'bloating', 'itching', 'congestion', 'nausea', 'fatigue'],
  reactionSymptoms: ['flushing', 'flushing', 'headache'],
  factors: ['coffee', 'alcohol', 'exercise', 'weatherChange', 'strongScents'],
  routine: 0.5,
  typedChance: 0.15,
  roughChance: 0.15,
  mealGapChance: 0.08,
  dayGapChance: 0.06,
  takesAntihistamine: true,
  tracksCycle: true,
};

/** Six untidy months that end on `today`, with tomato, mostly inside dishes, as a real trigger, one visit behind and one ahead. */
export function demoJournal(today) {
  const { journal } = simulatedPerson(PERSON, { seed: 5, dayCount: SIX_MONTHS, to: today });
  const records = { ...generateJournal({ days: SIX_MONTHS, endDate: today }), ...dayRecordsOf(journal) };
  records.Factor.push({ ...catalogueFactor('painkiller'), position: records.Factor.length, usualDose: '400 mg' });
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
