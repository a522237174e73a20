import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A chat completion whose content is `content`, as JSON unless it is text. */
export const completion = (content, finish = 'stop') => ({
  status: 200,
  body: {
    choices: [
      {
        finish_reason: finish,
        message: { role: 'assistant', content: typeof content === 'string' ? content : JSON.stringify(content) },
      },
    ],
  },
});

/**
 * A stand-in for an OpenAI-compatible model server, on a loopback port. It runs no model: `willReply` sets its next
 * replies, as `{status, body, headers}` or 'silence', and `calls` holds the requests since then.
 */
export async function startModelServer() {
  const calls = [];
  let replies = [];
  const server = createServer(async (request, response) => {
    calls.push({ path: request.url, authorization: request.headers.authorization, body: await json(request) });
    const reply = replies.shift() ?? { status: 500, body: {} };
    if (reply === 'silence') return;
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    url,
    env: { AI_BASE_URL: `${url}/v1`, AI_MODEL: 'test-model' },
    calls,
    willReply(...next) {
      replies = next;
      calls.length = 0;
    },
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
