import * as z from 'zod';

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'Expected an address that starts with https://',
});
const positiveInt = z.coerce.number().int().positive();
const list = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()))
  .default([]);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('Expected postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: webAddress.transform(address => new URL(address).origin),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected smtp://user:password@host:port, or smtps://',
  }),
  MAIL_FROM: z.string('Expected the address that mail is from').includes('@'),

  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: list,
  DATABASE_POOL_SIZE: positiveInt.default(10),
  ACTIONS_PER_MINUTE: positiveInt.default(1200),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),

  // The middle of the contiguous United States, like the bundled postal codes.
  DEFAULT_LAT: z.coerce.number().min(-90).max(90).default(39.83),
  DEFAULT_LNG: z.coerce.number().min(-180).max(180).default(-98.58),
  MAP_STYLE_URL: webAddress.optional(),
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),

  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: list,
  APP_STORE_URL: webAddress.optional(),
  PLAY_STORE_URL: webAddress.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, text]) => text?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const lines = result.error.issues.map(
      ({path, message}) => `  ${path.join('.')}: ${message}`,
    );
    throw new Error(['Check these settings:', ...lines].join('\n'));
  }
  return result.data;
}
