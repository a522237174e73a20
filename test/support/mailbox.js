import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it is sent. `options` are smtp-server's. */
export async function startMailbox(options) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    async onData(stream, { envelope }, accept) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    lastCodeFor(address) {
      const { source } = mails.findLast(({ to }) => to.includes(address));
      return source.slice(source.indexOf('\r\n\r\n')).match(/\b\d{6}\b/)[0];
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
