import {
  appKey,
  hourAndMinute,
  integer,
  isoDate,
  isoInstant,
  listOf,
  longWords,
  shortWords,
  yesOrNo,
} from './kinds.js';

export const PROFILE_ID = 'me';

/** @type {Record<string, import('./tables.js').Table>} */
export const PROFILE_TABLES = {
  Profile: {
    keyed: true,
    idFrom: () => PROFILE_ID,
    single: 'profile',
    required: [],
    united: ['conditions'],
    assistant: ['conditions', 'tracksCycle', 'allergies'],
    editor: () => ['Settings'],
    fields: {
      locale: appKey(35),
      conditions: listOf(8, appKey(30)),
      tracksCycle: yesOrNo,
      timeZone: appKey(64),
      consentedAt: isoInstant,
      onboardedAt: isoInstant,
      // Its own switch alone decides, since a person may be called Martini.
      name: { ...shortWords, ownWords: false, hiddenBy: 'name' },
      birthDate: { ...isoDate, hiddenBy: 'name' },
      allergies: { ...longWords, alwaysShared: true },
      diagnoses: longWords,
      symptomsSince: isoDate,
      dietSince: isoDate,
    },
  },
  Reminder: {
    required: ['time', 'days', 'enabled'],
    editor: () => ['Settings'],
    // Days are numbered as in Date#getDay: 0 is Sunday.
    fields: { time: hourAndMinute, days: listOf(7, integer(0, 6)), enabled: yesOrNo },
  },
};
