import { waitFor } from '@testing-library/react-native';
import { localDate, weekdayOf } from '#core/basics/dates.js';
import { centre } from './support/notificationCentre';
import { openApp, press } from './support/openApp';

const held = () => [...centre.scheduled.values()];
const weekdaysHeld = () => held().flatMap(({ trigger }) => trigger.weekday ?? []);

test('a dose reminder replaces what 1.0 scheduled, names nothing, and leaves out today once it is answered', async () => {
  centre.status = 'granted';
  centre.scheduled.set('20:00/daily', { identifier: '20:00/daily', trigger: {} });
  const slots = [{ key: 'night', time: '23:59', remind: true }];
  await openApp({
    Factor: [{ id: 'own', name: 'Ketotifen', kind: 'medicine' }],
    MedicinePlan: [{ factorId: 'own', startsOn: '2020-01-01', kind: 'scheduled', slots }],
  });
  const content = { title: 'A quick check', body: 'Check today’s doses in your journal.' };
  await waitFor(() => expect(held()).toMatchObject([{ content, trigger: { type: 'daily', hour: 23, minute: 59 } }]));

  await press('button', /^Medicines, 0 of 1/);
  await press('radio', 'Taken');
  await waitFor(() => expect(weekdaysHeld()).toHaveLength(6));
  expect(weekdaysHeld()).not.toContain(weekdayOf(localDate()) + 1);
  const inAWeek = new Date(Date.now() + 7 * 86_400_000);
  const nextWeek = expect.objectContaining({ type: 'yearly', month: inAWeek.getMonth(), day: inAWeek.getDate() });
  await waitFor(() => expect(held().map(({ trigger }) => trigger)).toContainEqual(nextWeek));
});
