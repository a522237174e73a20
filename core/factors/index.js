// This brings the food list, word matching and validation. What draws Today imports the single files instead.
import { factorEntry as entryWith } from './entries.js';
import { drinksIn } from './typedDrinks.js';

export { catalogueFactor, factorKind, factorName, isMedicine } from './catalogue.js';
export { editedDoses, isAheadOfClock, planEntryEdits } from './editing.js';
export { factorsOnDay, isAskedAsFactor } from './entries.js';
export {
  archivedFactors,
  changesForChoices,
  changesToArchive,
  changesToCarryOver,
  changesToCountAsMedicine,
  changesToMove,
  changesToRestore,
  changesToSetUsualDose,
  planNewFactor,
  planRename,
  trackedFactors,
} from './managing.js';
export { factorTally } from './history.js';
export { unpickedFactors } from './names.js';
export { isPainkiller, isRemedy, mayBeMedicine, medicineClass, regimenByName } from './painkillers.js';
export {
  changesForNoneOfTheOthers,
  changesForTap,
  changesToAnswer,
  changesToSetAmount,
  usualDoseOf,
} from './recording.js';

/** With the drinks that were typed in the user's own words. @returns {import('./entries.js').FactorEntry} */
export const factorEntry = (day, factorId) => entryWith(day, factorId, drinksIn);
