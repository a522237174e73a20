import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Passes TCP on to `targetUrl`. `stallAt(text)` holds back the next packet with that text until its result is called. */
export async function startRelay(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  let stall = null;
  const relay = createServer((near) => {
    const far = connect(port, hostname);
    far.pipe(near);
    near.on('data', async (packet) => {
      if (stall && packet.includes(stall.text)) {
        const { resumed } = stall;
        stall = null;
        near.pause();
        await resumed;
        near.resume();
      }
      far.write(packet);
    });
    near.on('close', () => far.destroy()).on('error', () => {});
    far.on('error', () => near.destroy());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    stallAt(text) {
      let resume;
      stall = { text, resumed: new Promise((resolve) => (resume = resolve)) };
      return resume;
    },
    stop: () => once(relay.close(), 'close'),
  };
}
