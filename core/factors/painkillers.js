import { medicineClassOf, namesOnlyMedicine, readsLikeMedicine } from '../language/medicines.js';
import { isMedicine } from './catalogue.js';

const TAKEN_FOR_SYMPTOMS = ['painkiller', 'triptan', 'adrenaline'];

/** Whether to ask if a tick, count or scale stands for a medicine: "Cetirizine" does, and "Forgot DAO" does not. */
export const mayBeMedicine = (factor) => !isMedicine(factor) && readsLikeMedicine(factor.name);

/** The class of a medicine, also of one made as a tick or a count. The user's answer decides, and until then the name. */
export const medicineClass = (factor) =>
  isMedicine(factor) || (factor.countsAsMedicine ?? namesOnlyMedicine(factor.name))
    ? (medicineClassOf(factor) ?? 'other')
    : null;

export const isPainkiller = (factor) => medicineClass(factor) === 'painkiller';

/** What is taken because of symptoms goes with bad days without being a trigger. A painkiller can be both. */
export const isRemedy = (factor) => ![null, 'painkiller'].includes(medicineClass(factor));

/** How a medicine without a plan is taken: a painkiller and its like as needed, and of any other it is not known. */
export const regimenByName = (factor) =>
  TAKEN_FOR_SYMPTOMS.includes(medicineClass(factor)) ? { kind: 'asNeeded' } : null;
