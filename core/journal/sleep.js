import { median } from '../basics/arithmetic.js';

const WITHOUT_HISTORY = [5, 6, 7, 8, 9];
const AROUND_USUAL = [-1, -0.5, 0, 0.5, 1];

/** Five one-tap answers around the user's usual night. A recorded value takes the nearest one's place. */
export function sleepChoices(nights, recorded) {
  const usual = median(nights.map(({ sleepHours }) => sleepHours));
  const centre = Math.min(23, Math.max(1, Math.round(usual * 2) / 2));
  const choices = Number.isNaN(usual) ? WITHOUT_HISTORY : AROUND_USUAL.map((step) => centre + step);
  if (recorded == null) return choices;
  const nearest = choices.reduce((best, hours) =>
    Math.abs(hours - recorded) < Math.abs(best - recorded) ? hours : best,
  );
  return choices.map((hours) => (hours === nearest ? recorded : hours));
}
