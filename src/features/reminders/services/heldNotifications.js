import { derivedRowId } from '#core/sync/changes.js';
import { Reminders } from '@/shared/platform/reminders';
import { createSerial } from '@/storage/serial';

const inTurn = createSerial();

/**
 * Makes the phone hold these notifications and no others. An id stands for the time, days and words together, so
 * only what differs is touched. Cancelling comes first, to stay within what iOS keeps.
 * @param {{time: string, days: object, wording: object}[]} notifications
 */
export const holdOnly = (notifications) =>
  inTurn(async () => {
    const wanted = new Map(notifications.map((one) => [derivedRowId(JSON.stringify(one)), one]));
    const held = await Reminders.scheduled();
    for (const id of held) if (!wanted.has(id)) await Reminders.cancel(id);
    for (const [id, { time, days, wording }] of wanted) {
      if (!held.includes(id)) await Reminders.schedule(time, days, { ...wording, id });
    }
  });
