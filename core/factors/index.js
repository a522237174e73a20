export { catalogueFactor, factorKind, factorName, isMedicine } from './catalogue.js';
export { editedDoses, planEntryEdits } from './editing.js';
export { factorEntry, factorsOnDay, openPointOf, unansweredFactors } from './entries.js';
export {
  archivedFactors,
  changesForChoices,
  changesToArchive,
  changesToMove,
  changesToRestore,
  changesToSetUsualDose,
  planNewFactor,
  planRename,
  trackedFactors,
} from './managing.js';
export { factorTally } from './history.js';
export { unpickedFactors } from './names.js';
export { isPainkiller, isRemedy, medicineClass } from './painkillers.js';
export {
  changesForNoneOfTheOthers,
  changesForTap,
  changesToAnswer,
  changesToSetAmount,
  rescueDoseChanges,
  usualDoseOf,
} from './recording.js';
