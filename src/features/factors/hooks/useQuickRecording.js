import { putRow } from '#core/sync/changes.js';
import { emptyDay } from '#core/journal/days.js';
import { isMedicine } from '#core/factors/catalogue.js';
import {
  changesForNoneOfTheOthers,
  changesForTap,
  changesToAnswer,
  changesToSetAmount,
} from '#core/factors/recording.js';
import { planOn } from '#core/medicines/plans.js';
import { momentNow, momentOfTap } from '#core/medicines/ticking.js';
import { laterCode } from '@/shared/laterCode';
import { useSave, useStore } from '@/storage';
import { createSerial } from '@/storage/serial';
import { useFactorText } from './useFactorText';
import { drinkReaderFor } from './useTypedDrinks';

/** Without a plan its name decides, and the words for that are fetched only now. */
async function regimenOf(store, factor, date) {
  const plan = planOn(await store.records('MedicinePlan'), factor.id, date);
  return plan ?? (await laterCode()).regimenByName(factor);
}

// Each tap reads the day after the one before was saved, so two quick taps count two.
const inTurn = createSerial();

/** The actions that save at once, each with Undo. */
export function useQuickRecording(date) {
  const store = useStore();
  const save = useSave();
  const { t, name, answer, clock } = useFactorText();

  const record = (changesFor, describe) =>
    inTurn(async () => {
      const changes = await changesFor((await store.days(date, date))[0] ?? emptyDay(date));
      if (changes.length > 0) await save(changes, { undoable: describe(changes) });
    });

  const describeFor =
    (factor) =>
    ([{ table, fields }]) => {
      if (table !== 'Dose') return t('state', { name: name(factor), answer: answer(factor, { ...fields, doses: [] }) });
      const dose = [fields.amount, clock(fields.time)].filter(Boolean).join(', ');
      return t(dose ? 'doseLoggedWith' : 'doseLogged', { name: name(factor), dose });
    };

  const tapChanges = (factor) => async (day) =>
    changesForTap(
      factor,
      day,
      momentOfTap(date, momentNow()),
      isMedicine(factor) ? await regimenOf(store, factor, date) : null,
    );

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

    rateDose: (factor, dose, helped) =>
      save([putRow('Dose', { helped }, dose.id)], {
        undoable: t('state', { name: name(factor), answer: t(helped ? 'dose.didHelp' : 'dose.didNotHelp') }),
      }),

    answerRestWithNo: (factors) =>
      record(
        async (day) => changesForNoneOfTheOthers(factors, day, await drinkReaderFor(factors, day)),
        (changes) => t('restRecorded', { count: changes.length }),
      ),
  };
}
