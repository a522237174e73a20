import { createTransport } from 'nodemailer';
import { createTranslator } from '#core/wording/translator.js';
import { ApiError } from '../http/errors.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { CODE_MINUTES } from './emailCodes.js';

const SMTP_TIMEOUT_MS = 10_000;
const wordingFor = createTranslator({ en, ro, de });

/** @returns {((mail: {email: string, code: string, locale?: string}) => Promise<void>) | null} Null if codes cannot be sent. */
export function createCodeSender({ mail, local }, log) {
  if (!mail) return local ? async ({ code }) => console.log(`Sign-in code: ${code}`) : null;

  const transport = createTransport({
    url: mail.url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async ({ email, code, locale }) => {
    const t = wordingFor(locale);
    try {
      const text = t('text', { code, minutes: CODE_MINUTES });
      await transport.sendMail({ from: mail.from, to: email, subject: t('subject'), text });
    } catch (err) {
      log.error({ err }, 'a sign-in code was not sent');
      throw new ApiError(503, 'email_failed', 'The mail could not be sent. Check the address, or try again later.');
    }
  };
}
