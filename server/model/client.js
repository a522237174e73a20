import { z } from 'zod';
import { within } from './within.js';

const completion = z.object({
  choices: z.array(z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) })).min(1),
});

/**
 * The operator's own model server (llama.cpp, vLLM or Ollama), or null where none is set.
 * @param {{baseUrl: string, model: string, apiKey: string | null} | null} settings
 * @param {{warn: Function}} log
 */
export function createModelClient(settings, log) {
  if (!settings) return null;
  const { baseUrl, model, apiKey } = settings;
  const address = `${baseUrl.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;

  const post = (body, signal) =>
    fetch(address, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      // A redirect would carry health data to a host that the operator never named.
      redirect: 'error',
      signal,
      body: JSON.stringify(body),
    });

  // A model that thinks first, as many do by default, uses up its tokens before it answers.
  async function postWithoutThinking(body, signal) {
    const response = await post({ ...body, reasoning_effort: 'none' }, signal);
    if (response.status !== 400) return response;
    // Older vLLM knows only low, medium and high, and refuses the call.
    await response.body?.cancel();
    return post(body, signal);
  }

  async function complete({ name, instructions, content, schema, maxTokens }, signal) {
    const body = {
      model,
      temperature: 0,
      max_tokens: maxTokens,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content },
      ],
      // llama.cpp silently ignores a schema that is not nested like this.
      response_format: { type: 'json_schema', json_schema: { name, strict: true, schema: z.toJSONSchema(schema) } },
    };
    const response = await postWithoutThinking(body, signal);
    if (!response.ok) {
      await response.body?.cancel();
      throw Object.assign(new Error('The model server refused'), { code: `HTTP ${response.status}` });
    }
    const { choices } = completion.parse(await response.json());
    return schema.parse(JSON.parse(choices[0].message.content));
  }

  return {
    /** Resolves to a value that fits `schema`, or to null after any error, time-out or cut-off reply. */
    async ask(request) {
      try {
        return await within(request.timeoutMs, request.signal, (signal) => complete(request, signal));
      } catch (error) {
        // A parser's message quotes the reply, which may hold health data.
        const reason = typeof error.code === 'string' ? error.code : (error.cause?.code ?? error.name);
        log.warn({ task: request.name, reason }, 'The model gave no usable reply');
        return null;
      }
    },
  };
}
