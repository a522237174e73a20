// One bundle, since Metro moves what several bundles share into the code that is loaded at start.
export { PlanPanel } from '../components/PlanPanel';
export { DayDosesScreen } from './DayDosesScreen';
export { MedicinesScreen } from './MedicinesScreen';
export { PlannedDoseSheet } from './PlannedDoseSheet';
export { PlanSheet } from './PlanSheet';
export { readSuggestions } from '../hooks/useSuggestions';
