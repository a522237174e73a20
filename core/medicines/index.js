export { coursesOf, medicineCourses, medicineEvents } from './history.js';
export { amountKey, planOn, plansOf } from './plans.js';
export { slotTally, slotsBetween, slotsOn } from './slots.js';
export { earlierRegimenText, regimenText, slotTimesText } from './wording.js';
