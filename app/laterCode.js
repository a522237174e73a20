// Everything that Today is drawn without. It is the target of the app's one import() of code, because Metro moves
// whatever two lazy bundles share into the code that is loaded at start.
export * from '@/features/account/screens';
export * from '@/features/assistant/screens';
export * from '@/features/backup/screens';
export * from '@/features/doctor/screens';
export * from '@/features/factors/screens';
export * from '@/features/foods/screens';
export * from '@/features/insights/screens';
export * from '@/features/journal/screens';
export * from '@/features/meals/screens';
export * from '@/features/medicines/screens';
export * from '@/features/menus/screens';
export * from '@/features/phases/screens';
export * from '@/features/reintroductions/screens';
export * from '@/features/settings/screens';
export * from '@/features/subscription/screens';
export * from '@/features/syncStatus/screens';

// What Today reads the user's own words with.
export { regimenByName } from '#core/factors/painkillers.js';
export { drinksIn } from '#core/factors/typedDrinks.js';
export { FOODS } from '#core/foods/index.js';
export { needsUrgentCare } from '#core/journal/symptomChoices.js';
export { personalRater } from '#core/meals/personalReader.js';
