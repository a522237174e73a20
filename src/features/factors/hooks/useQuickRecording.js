import { putRow } from '#core/sync/changes.js';
import { emptyDay } from '#core/journal/days.js';
import {
  changesForNoneOfTheOthers,
  changesForTap,
  changesToAnswer,
  changesToSetAmount,
  isMedicine,
} from '#core/factors/index.js';
import { timeNowOn } from '#core/journal/timeOfDay.js';
import { useSave, useStore } from '@/storage';
import { createSerial } from '@/storage/serial';
import { useFactorText } from './useFactorText';

const DOSE_ANSWERS = { rescue: ['dose.regular', 'dose.rescue'], helped: ['dose.didNotHelp', 'dose.didHelp'] };

// Each tap reads the day after the one before was saved, so two quick taps count two.
const inTurn = createSerial();

/** The actions that save at once, each with Undo. */
export function useQuickRecording(date) {
  const store = useStore();
  const save = useSave();
  const { t, name, answer, clock } = useFactorText();

  const record = (changesFor, describe) =>
    inTurn(async () => {
      const changes = changesFor((await store.days(date, date))[0] ?? emptyDay(date));
      if (changes.length > 0) await save(changes, { undoable: describe(changes) });
    });

  const describeFor =
    (factor) =>
    ([{ table, fields }]) => {
      if (table !== 'Dose') return t('state', { name: name(factor), answer: answer(factor, { ...fields, doses: [] }) });
      const dose = [fields.amount, clock(fields.time)].filter(Boolean).join(', ');
      return t(dose ? 'doseLoggedWith' : 'doseLogged', { name: name(factor), dose });
    };

  const tapChanges = (factor) => (day) => changesForTap(factor, day, timeNowOn(date));

  return {
    tap: (factor) => record(tapChanges(factor), describeFor(factor)),

    /** A yes for a medicine is its usual dose. */
    setAnswer: (factor, present) =>
      record(
        present && isMedicine(factor) ? tapChanges(factor) : () => changesToAnswer(date, factor.id, present),
        describeFor(factor),
      ),

    setLevel: (factor, level) =>
      record(
        () => (level === null ? changesToAnswer(date, factor.id, null) : changesToSetAmount(date, factor.id, level)),
        describeFor(factor),
      ),

    answerAboutDose: (factor, dose, point, yes) =>
      save([putRow('Dose', { [point]: yes }, dose.id)], {
        undoable: t('state', { name: name(factor), answer: t(DOSE_ANSWERS[point][Number(yes)]) }),
      }),

    answerRestWithNo: (factors) =>
      record(
        (day) => changesForNoneOfTheOthers(factors, day),
        (changes) => t('restRecorded', { count: changes.length }),
      ),
  };
}
