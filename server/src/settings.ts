import * as z from 'zod';

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'Expected an address that starts with https://',
});
const origin = webAddress
  .transform(address => new URL(address))
  .refine(url => url.pathname === '/', 'Expected an address with no path')
  .transform(url => url.origin);
const positiveInt = z.coerce.number().int().positive();
const proxy = z.union(
  [
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ],
  'Expected addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
);
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'Expected 32 pairs, as in AB:CD:…');

function listOf(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
}

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('Expected postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: origin,
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected smtp://user:password@host:port, or smtps://',
  }),
  MAIL_FROM: z.string('Expected the address that mail is from').includes('@'),

  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listOf(proxy),
  DATABASE_POOL_SIZE: positiveInt.default(10),
  ACTIONS_PER_MINUTE: positiveInt.default(1200),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info', 'debug']))
    .default('info'),

  // The middle of the contiguous United States, like the bundled postal codes.
  DEFAULT_LAT: z.coerce.number().min(-90).max(90).default(39.83),
  DEFAULT_LNG: z.coerce.number().min(-180).max(180).default(-98.58),
  MAP_STYLE_URL: webAddress.optional(),
  DARK_MAP_STYLE_URL: webAddress.optional(),
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),

  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[\dA-Z]{10}$/, 'Expected 10 letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: listOf(fingerprint),
  APP_STORE_URL: webAddress.optional(),
  PLAY_STORE_URL: webAddress.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment)
    .map(([name, text]) => [name, text?.trim()])
    .filter(([, text]) => text);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const lines = result.error.issues.map(
      ({path, message}) => `  ${String(path[0])}: ${message}`,
    );
    throw new Error(['Check these settings:', ...lines].join('\n'));
  }
  return result.data;
}
