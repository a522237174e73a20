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
    greetingDelay: 0,
    ...options,
    async onData(stream, { envelope }, accept) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  function lastCodeFor(address) {
    const { source } = mails.findLast(({ to }) => to.includes(address));
    return source.slice(source.indexOf('\r\n\r\n')).match(/\b\d{6}\b/)[0];
  }

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    lastCodeFor,
    /** Asks `server` for a code, enters it at `enteredAt`, and gives the reply's body. */
    async signIn(server, email, enteredAt = server) {
      await server.request('POST', '/auth/email-code', { body: { email } });
      const body = { provider: 'email', email, token: lastCodeFor(email) };
      return (await enteredAt.request('POST', '/auth/signin', { body })).body;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
