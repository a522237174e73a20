// Each step gives the changes to save, or throws if the rules do not allow it.
import { putRow } from '../sync/changes.js';
import { toleranceChange } from '../foods/tolerances.js';
import { arrangeTrials, statusOf, trialDays } from './progress.js';

export const TRIAL_LENGTHS = [3, 4, 5, 6, 7];

export function startChanges(trials, { id, foodId, startDate, days }) {
  if (arrangeTrials(trials).current) throw new Error('Only one reintroduction can be active at a time.');
  return [putRow('Reintroduction', { foodId, startDate, days, status: 'active' }, id)];
}

export function checkInChanges(trial, dayIndex, { ate, reaction, note }, today) {
  const day = trialDays(trial, today)[dayIndex];
  if (!day?.open) throw new Error('A check-in is only for today or a missed day.');
  return [
    putRow('ReintroCheck', { reintroductionId: trial.id, dayIndex, ate, reaction, note: note?.trim() || null }),
    // The journal's first and last dates are read from these rows.
    putRow('DayLog', { date: day.date }),
  ];
}

export function verdictChanges(trial, verdict, today) {
  if (statusOf(trial, today) !== 'awaitingVerdict') throw new Error('A verdict comes after the last day.');
  return [
    putRow('Reintroduction', { status: 'completed', verdict }, trial.id),
    toleranceChange(trial.foodId, verdict, 'reintroduction'),
  ];
}

export const abandonChanges = (trials) =>
  trials.map(({ id }) => putRow('Reintroduction', { status: 'abandoned', verdict: null }, id));
