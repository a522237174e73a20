import { useMemo } from 'react';
import {
  RANGE_WEEKS,
  daysToRead,
  gatherFacts,
  lastWeeks,
  pastAppointments,
  rangeProblem,
  weeksToOffer,
} from '#core/doctor/index.js';
import { useToday } from '@/shared/hooks';
import { useDraft, useLive, useRecords } from '@/storage';
import { readJournalForRange } from '@/storage/queries/patterns';
import { readFirstDate } from '@/storage/queries/journal';
import { JOURNAL_TABLES } from '@/storage/records';

const NOTHING_CHOSEN = {};

const readJournal = async (store, from, to) => from && readJournalForRange(store, daysToRead({ from, to }));

function useAgenda() {
  const questions = useRecords('Question');
  const appointments = useRecords('Appointment');
  return useMemo(() => questions && appointments && { questions, appointments }, [questions, appointments]);
}

/** The dates to cover. The choice is kept on this device, so every screen here sees the same. */
function useDates(appointments, today) {
  const { draft: choice, update } = useDraft('doctor.dates', NOTHING_CHOSEN);
  const firstDate = useLive(readFirstDate, ['DayLog']);
  if (!choice || !appointments || firstDate === undefined) return undefined;

  const [lastVisit] = pastAppointments(appointments, today);
  const presets = new Map(RANGE_WEEKS.map((weeks) => [weeks, lastWeeks(weeks, today)]));
  if (lastVisit) presets.set('lastVisit', { from: lastVisit.date, to: today });
  const isOffered = choice.preset === 'own' || presets.has(choice.preset);
  const preset = isOffered ? choice.preset : weeksToOffer(firstDate, today);
  const range = presets.get(preset) ?? { from: choice.from, to: choice.to };
  return {
    presets: [...presets.keys(), 'own'],
    preset,
    range,
    problem: rangeProblem(range, today),
    choose: (change) => update({ ...range, preset, ...change }),
  };
}

/**
 * `agenda`, `dates` and the `facts` for those dates, each undefined until read.
 * While the dates have a problem, the facts are today's alone.
 * @param {import('#core/doctor/privacy.js').Include} [include]
 */
export function usePreparation(include) {
  const today = useToday();
  const agenda = useAgenda();
  const dates = useDates(agenda?.appointments, today);
  const { from, to } = dates?.problem ? { from: today, to: today } : (dates?.range ?? {});
  const journal = useLive(readJournal, JOURNAL_TABLES, [from, to]);
  const facts = useMemo(
    () => journal && gatherFacts(journal, { range: { from, to }, today, include }),
    [journal, from, to, today, include],
  );
  return { today, agenda, dates, facts };
}
