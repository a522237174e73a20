import { z } from 'zod';
import { answerQuestion, urgentAdvice } from '#core/assistant/answer.js';
import { contextSchema, replyIdOf } from '#core/assistant/context.js';
import { soundsLikeEmergency } from '#core/assistant/emergency.js';
import { newRowId, putRow } from '#core/changes.js';
import { MAX_NOTE_LENGTH, nameUpTo, noteText } from '#core/schema/values.js';
import { hasPaidAccess, requirePaid } from '../billing/standing.js';
import { instantAt } from '../instants.js';
import { createModelClient } from '../model/client.js';
import { requireRoom } from '../sync/quota.js';
import { writeServerRows } from '../sync/serverRows.js';
import { wordedByModel } from './modelAnswer.js';

const body = contextSchema.extend({
  message: nameUpTo(MAX_NOTE_LENGTH),
  previousMessages: z.array(noteText).max(3).default([]),
  // The same id on a retry keeps the question from appearing twice in the thread.
  messageId: z.uuid().optional(),
});

export async function routes(app) {
  const { db, clock, settings, log } = app;
  const model = createModelClient(settings.ai, log);

  async function replyTo(request) {
    const { user, body: asked } = request;
    if (soundsLikeEmergency(asked.message) && !hasPaidAccess(user, settings, clock.now())) {
      return { text: urgentAdvice(asked.locale), emergency: true, isAI: false, foods: [] };
    }
    await requirePaid(request);
    const builtIn = answerQuestion(asked);
    const worded = model && !builtIn.fixed ? await wordedByModel(model, asked, builtIn) : null;
    return { text: worded ?? builtIn.text, emergency: builtIn.emergency, isAI: worded !== null, foods: builtIn.foods };
  }

  app.post('/assistant', { schema: { body } }, async (request) => {
    const { message, messageId = newRowId() } = request.body;
    const reply = await replyTo(request);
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
      if (!emergency) throw error;
    }
    return reply;
  });
}
