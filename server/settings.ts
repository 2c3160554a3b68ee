import {join} from 'node:path';

import {z} from 'zod';

import {BACKEND_DEFAULTS} from './backend';

const DEFAULT_SENDER = 'Geyser Activity Tracker <no-reply@localhost>';

/** This file and the packed command both lie one folder below the package's root. */
const BUILT_WEB_DIR = join(__dirname, '../dist/web');

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'] as const;
const proxySchema = z.union([
  z.enum(NAMED_RANGES),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const settingsSchema = z.object({
  WEB_DIR: z.string().default(BUILT_WEB_DIR),
  WEBCAM_URL: z
    .url({protocol: /^https?$/, error: 'must be an http or https address'})
    .optional(),
  SMTP_URL: z
    .url({protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://'})
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', {error: 'must hold an email address'})
    .default(DEFAULT_SENDER),
  TRUST_PROXY: z
    .string()
    .refine(
      list =>
        list
          .split(',')
          .every(item => proxySchema.safeParse(item.trim()).success),
      'must be "loopback", or addresses and ranges joined by commas',
    )
    .optional(),
  RATE_LIMIT: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, 'must be a whole number above 0')
    .transform(Number)
    .default(BACKEND_DEFAULTS.rateLimit),
});
export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. An error never quotes a value, which may hold a password. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const set = Object.entries(env).filter(([, value]) => value);
  const parsed = settingsSchema.safeParse(Object.fromEntries(set));
  if (!parsed.success) {
    const [{path, message}] = parsed.error.issues;
    throw new Error(`${path.join('')} ${message}.`);
  }
  const {SMTP_URL, MAIL_FROM} = parsed.data;
  if (SMTP_URL && MAIL_FROM === DEFAULT_SENDER) {
    throw new Error(
      'With SMTP_URL, set MAIL_FROM to an address that may send.',
    );
  }
  return parsed.data;
}
