export { FactorChoices } from '../components/FactorChoices';
export { DayFactorsScreen as FactorsEditor } from './DayFactorsScreen';
export { FactorDetailScreen as FactorDetail } from './FactorDetailScreen';
export { FactorEntrySheet as FactorEntry } from './FactorEntrySheet';
export { FactorSettingsSheet as FactorSettings } from './FactorSettingsSheet';
export { FactorsScreen as Factors } from './FactorsScreen';
export { NewFactorSheet as NewFactor } from './NewFactorSheet';
