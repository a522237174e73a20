export { changesForChoices, rescueDoseChanges } from '#core/factors/index.js';
export { FactorChoices } from './components/FactorChoices';
export { FactorsCard } from './components/FactorsCard';
export { RescueDoseChips } from './components/RescueDoseChips';
