export { PlanPanel } from '../components/PlanPanel';
export { readSuggestions } from '../hooks/useSuggestions';
export { DayDosesScreen as DayDoses } from './DayDosesScreen';
export { MedicinesScreen as Medicines } from './MedicinesScreen';
export { PlanSheet as MedicinePlan } from './PlanSheet';
export { PlannedDoseSheet as PlannedDose } from './PlannedDoseSheet';
