import { medicineClassOf, namesOnlyMedicine } from '../language/medicines.js';
import { isMedicine } from './catalogue.js';

/** The class of a medicine, also of one made as a tick or a count. "Forgot DAO" and any other factor have none. */
export const medicineClass = (factor) =>
  isMedicine(factor) || namesOnlyMedicine(factor.name) ? (medicineClassOf(factor) ?? 'other') : null;

export const isPainkiller = (factor) => medicineClass(factor) === 'painkiller';

/** What is taken because of symptoms goes with bad days without being a trigger. A painkiller can be both. */
export const isRemedy = (factor) => ![null, 'painkiller'].includes(medicineClass(factor));
