import { useMemo } from 'react';
import { daysToRead, gatherFacts, pastVisits, rangeProblem, rangesToOffer } from '#core/doctor/index.js';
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
  const printouts = useRecords('Printout');
  return useMemo(
    () => questions && appointments && printouts && { questions, appointments, printouts },
    [questions, appointments, printouts],
  );
}

/** The dates to cover. The choice is kept on this device, so every screen here sees the same. */
function useDates(agenda, today) {
  const { draft: choice, update } = useDraft('doctor.dates', NOTHING_CHOSEN);
  const firstDate = useLive(readFirstDate, ['DayLog']);
  if (!choice || !agenda || firstDate === undefined) return undefined;

  const [lastVisit] = pastVisits(agenda, today);
  const { presets, opening } = rangesToOffer(firstDate, today);
  if (lastVisit) presets.set('lastVisit', { from: lastVisit.date, to: today });
  const isOffered = choice.preset === 'own' || presets.has(choice.preset);
  const preset = isOffered ? choice.preset : opening;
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
 * `agenda`, `dates`, and the `journal` and `facts` for those dates, each undefined until read.
 * While the dates have a problem, the facts are today's alone.
 * @param {import('#core/doctor/privacy.js').Include | null} [include] While it is null, no facts are gathered.
 */
export function usePreparation(include) {
  const today = useToday();
  const agenda = useAgenda();
  const dates = useDates(agenda, today);
  const { from, to } = dates?.problem ? { from: today, to: today } : (dates?.range ?? {});
  const journal = useLive(readJournal, JOURNAL_TABLES, [from, to]);
  const facts = useMemo(
    () => (journal && include !== null ? gatherFacts(journal, { range: { from, to }, today, include }) : undefined),
    [journal, from, to, today, include],
  );
  return { today, agenda, dates, journal, facts };
}
