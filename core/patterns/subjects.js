/**
 * Anything that a reaction might follow: a food, the load, a factor, a short night.
 * @typedef {object} Observation
 * @property {Subject} subject
 * @property {number} share How readily it is taken for a trigger before the journal is read, against the others.
 * @property {Record<string, number>} windows The same for each window in which its reactions are looked for.
 * @property {Record<string, Presence>} presence By unit of occasions.
 * @property {number} [timesNamed] For a food, how many of its meals name it and do not merely hold it.
 *
 * @typedef {object} Subject
 * @property {'food' | 'load' | 'leftovers' | 'factor' | 'missedDose' | 'shortSleep' | 'highStress' | 'period'} kind
 * @property {string} id A food's or a factor's id, a typed food's `itemKey`, `missedDose:ID`, or the kind.
 * @property {import('./holdings.js').NamedFood} [food]
 * @property {{id: string, name: string, kind: string}} [factor]
 * @property {true} [anyKind] The food stands for all its kinds, as cheese does for Brie and Parmesan.
 * @property {number} [atLeast] The load, count or level from which an occasion counts as "with".
 *
 * @typedef {object} Presence
 * @property {number[]} indexes The occasions that had any of it, in order.
 * @property {number[]} [amounts] How much each had, up to 1, where that differs. From 0.5 it counts as "with".
 * @property {(number | null)[]} [times] When each had it, in `wallMinutes`, where a day's entry says.
 * @property {number[]} [unknown] The occasions that do not say.
 */

/** A food and a factor can share an id, as coffee does. @param {Subject} subject */
export const keyOf = ({ kind, id }) => (kind === 'food' || kind === 'factor' ? `${kind}:${id}` : id);
