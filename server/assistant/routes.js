import { z } from 'zod';
import { answerQuestion } from '#core/assistant/answer.js';
import { contextSchema, replyIdOf } from '#core/assistant/context.js';
import { PROFILE_ID } from '#core/schema/tables.js';
import { newRowId, putRow } from '#core/sync/changes.js';
import { MAX_NOTE_LENGTH } from '#core/schema/limits.js';
import { calendarDate, listUpTo, nameUpTo, noteText } from '#core/schema/values.js';
import { hasPaidAccess, requirePaid } from '../billing/standing.js';
import { HOUR_MS, instantAt } from '../instants.js';
import { createModelClient } from '../model/client.js';
import { calendarOf } from '../reports/localTime.js';
import { readRecord } from '../sync/readJournal.js';
import { requireRoom } from '../sync/quota.js';
import { writeServerRows } from '../sync/serverRows.js';
import { wordedByModel } from './modelAnswer.js';

const body = contextSchema.extend({
  message: nameUpTo(MAX_NOTE_LENGTH),
  previousMessages: listUpTo(3, noteText).default([]),
  today: calendarDate.optional(),
  // The same id on a retry keeps the question from appearing twice in the thread.
  messageId: z.uuid().optional(),
});

// A model costs its operator money. Past this, a user still gets the built-in answers.
const MODEL_ALLOWANCE = { max: 60, timeWindow: HOUR_MS, keyGenerator: ({ user }) => `model ${user.id}` };

export async function routes(app) {
  const { db, clock, settings, log } = app;
  const model = createModelClient(settings.ai, log);
  const countModelCall = app.createRateLimit(MODEL_ALLOWANCE);

  async function answerFor({ user, body: asked }) {
    const today = asked.today ?? calendarOf(await readRecord(db, user.id, 'Profile', PROFILE_ID), clock.now()).today;
    return answerQuestion({ ...asked, today });
  }

  async function replyTo(request, builtIn) {
    const { text, emergency, help, foods, topic } = builtIn;
    if (help && !hasPaidAccess(request.user, settings, clock.now())) {
      return { text: help, emergency, isAI: false, foods: [] };
    }
    await requirePaid(request);
    const asksModel = model && !builtIn.fixed && !(await countModelCall(request)).isExceeded;
    const worded = asksModel ? await wordedByModel(model, request.body, builtIn) : null;
    return { text: worded ?? text, emergency, isAI: worded !== null, foods, topic };
  }

  app.post('/assistant', { schema: { body } }, async (request) => {
    const { message, messageId = newRowId() } = request.body;
    const builtIn = await answerFor(request);
    const reply = await replyTo(request, builtIn);
    const { text, emergency, isAI } = reply;
    const now = clock.now();
    const thread = [
      putRow('ChatMessage', { role: 'user', text: message, createdAt: instantAt(now) }, messageId),
      putRow(
        'ChatMessage',
        { role: 'assistant', text, emergency, isAI, createdAt: instantAt(now) },
        replyIdOf(messageId),
      ),
    ];
    try {
      await requireRoom(request);
      await writeServerRows(db, request.user.id, thread, now);
    } catch (error) {
      // Urgent advice matters more than its copy in the thread.
      if (!builtIn.help) throw error;
    }
    return reply;
  });
}
