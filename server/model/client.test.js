import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { z } from 'zod';
import { completion, startModelServer } from '../../test/support/modelServer.js';
import { createModelClient } from './client.js';

const model = await startModelServer();
after(() => model.stop());

const warnings = [];
const clientAt = (baseUrl) =>
  createModelClient({ baseUrl, model: 'small', apiKey: 'secret' }, { warn: (entry) => warnings.push(entry) });
const request = {
  name: 'answer',
  instructions: 'Be brief.',
  content: 'Hello',
  schema: z.object({ answer: z.string() }),
  maxTokens: 50,
  timeoutMs: 10_000,
};

it('calls /v1/chat/completions with a nested schema, however the address ends', async () => {
  for (const ending of ['', '/', '/v1', '/v1/']) {
    model.willReply(completion({ answer: 'Hi' }));
    assert.deepEqual(await clientAt(model.url + ending).ask(request), { answer: 'Hi' });
    const [{ path, authorization, body }] = model.calls;
    assert.deepEqual([path, authorization, body.model], ['/v1/chat/completions', 'Bearer secret', 'small']);
    assert.deepEqual(body.response_format.json_schema.schema.required, ['answer']);
  }
});

it('asks the model not to think, and asks again without that where a server refuses it', async () => {
  const refusal = { status: 400, body: { message: "Input should be 'low', 'medium' or 'high'" } };
  model.willReply(refusal, completion({ answer: 'Hi' }));
  assert.deepEqual(await clientAt(model.url).ask(request), { answer: 'Hi' });
  assert.deepEqual(
    model.calls.map(({ body }) => body.reasoning_effort),
    ['none', undefined],
  );
});

const FAILURES = {
  'a model that is loading': { status: 503, body: { error: { message: 'Loading model' } } },
  'an image sent to a text model': { status: 500, body: { error: { message: 'image input is not supported' } } },
  'a refused key': { status: 401, body: {} },
  'JSON that is cut off': completion('{"answer": "private wor', 'length'),
  'a cut-off reply that happens to parse': completion({ answer: 'private' }, 'length'),
  'prose in place of JSON': completion('private words'),
  'JSON of another shape': completion({ text: 'private' }),
  'no choices': { status: 200, body: { choices: [] } },
  'a page from a proxy': { status: 200, body: '<html>private</html>' },
  'a redirect': { status: 307, body: {}, headers: { location: '/elsewhere' } },
};

for (const [name, reply] of Object.entries(FAILURES)) {
  it(`gives null for ${name}, and logs none of the reply`, async () => {
    model.willReply(reply, completion({ answer: 'second try' }));
    assert.equal(await clientAt(model.url).ask(request), null);
    assert.equal(model.calls.length, 1);
    assert.doesNotMatch(JSON.stringify(warnings.at(-1)), /private/);
  });
}

it('gives up on a model that stays silent', async () => {
  model.willReply('silence');
  assert.equal(await clientAt(model.url).ask({ ...request, timeoutMs: 100 }), null);
  assert.equal(warnings.at(-1).reason, 'TimeoutError');
});

it('gives null once the model server is down', async () => {
  const gone = await startModelServer();
  await gone.stop();
  assert.equal(await clientAt(gone.url).ask(request), null);
});
