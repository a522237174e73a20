import { resolve } from 'node:path';
import { z } from 'zod';
import { APPLE_VARIABLES, BILLING_VARIABLES, billingSettings } from './billing/settings.js';

export const MIN_SECRET_LENGTH = 32;

const urlWith = (protocol, error) => z.url({ protocol, error }).optional();
const textUpTo = (length) => z.string().max(length, `must be at most ${length} characters`).optional();
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);
const listOf = (text) => text.split(',').map((part) => part.trim());
const needs = (given, other) =>
  z.refine((env) => !env[given] || env[other], { path: [other], error: `must be set with ${given}` });

const environment = z
  .object({
    PORT: z
      .string()
      .refine((text) => /^\d+$/.test(text) && Number(text) <= 65535, 'must be a whole number from 0 to 65535')
      .default('3000')
      .describe('Port to listen on (3000; 0 takes a free one)'),
    HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1)'),
    DATA_DIR: z.string().default('.data').describe('Folder for the SQLite database and the deletion ledger (.data)'),
    DATABASE_URL: urlWith(/^postgres(ql)?$/, 'must look like postgres://user:password@host/database').describe(
      'PostgreSQL, in place of SQLite',
    ),
    SMTP_URL: urlWith(/^smtps?$/, 'must look like smtps://user:password@host').describe(
      'Mail server for sign-in codes',
    ),
    MAIL_FROM: z.string().includes('@', 'must hold an email address').optional().describe('Sender of those mails'),
    EMAIL_SECRET: z
      .string()
      .min(MIN_SECRET_LENGTH, `must be at least ${MIN_SECRET_LENGTH} random characters`)
      .optional()
      .describe('Keys the hashes of email addresses (made once, in DATA_DIR/email-secret.txt)'),
    TRUST_PROXY: z
      .string()
      .refine(
        (text) => /^(true|false)$/i.test(text) || listOf(text).every((part) => proxyAddress.safeParse(part).success),
        'must be true, false, or the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8',
      )
      .default('false')
      .describe('Addresses of the proxies whose X-Forwarded-For is believed, or true for any (false)'),
    ...BILLING_VARIABLES,
    ACCOUNT_QUOTA_MB: z
      .string()
      .regex(/^[1-9]\d*$/, 'must be a whole number of megabytes')
      .default('500')
      .describe('Most that one account may store (500)'),
    OPERATOR_NAME: textUpTo(200).describe('Who runs this server, as the privacy notice names them'),
    OPERATOR_CONTACT: textUpTo(500).describe('Where users reach them about their data'),
    AI_BASE_URL: urlWith(/^https?$/, 'must look like https://host/v1').describe('An OpenAI-compatible model server'),
    AI_MODEL: z.string().optional().describe('Name of the model there'),
    AI_API_KEY: z.string().optional().describe('Key for that server, if it needs one'),
  })
  .check(
    needs('SMTP_URL', 'MAIL_FROM'),
    needs('OPERATOR_NAME', 'OPERATOR_CONTACT'),
    needs('OPERATOR_CONTACT', 'OPERATOR_NAME'),
    needs('AI_BASE_URL', 'AI_MODEL'),
    needs('AI_MODEL', 'AI_BASE_URL'),
    ...APPLE_VARIABLES.flatMap((given) => APPLE_VARIABLES.map((other) => needs(given, other))),
  );

export const describeSettings = () =>
  Object.entries(environment.shape)
    .map(([name, schema]) => `  ${name.padEnd(18)}${schema.description}`)
    .join('\n');

/** Throws a one-line error that names the wrong setting but not its value, which may hold a password. */
export function readSettings(variables, { local = false } = {}) {
  const given = Object.keys(environment.shape).map((name) => [name, variables[name]?.trim() || undefined]);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}`);

  return {
    local,
    port: Number(env.PORT),
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL ?? null,
    mail: env.SMTP_URL ? { url: env.SMTP_URL, from: env.MAIL_FROM } : null,
    emailSecret: env.EMAIL_SECRET ?? null,
    trustProxy: { true: true, false: false }[env.TRUST_PROXY.toLowerCase()] ?? listOf(env.TRUST_PROXY),
    ...billingSettings(env, local),
    accountQuotaMb: Number(env.ACCOUNT_QUOTA_MB),
    operator: { name: env.OPERATOR_NAME ?? null, contact: env.OPERATOR_CONTACT ?? null },
    ai: env.AI_BASE_URL ? { baseUrl: env.AI_BASE_URL, model: env.AI_MODEL, apiKey: env.AI_API_KEY ?? null } : null,
  };
}
