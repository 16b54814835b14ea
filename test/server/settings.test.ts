import {readFileSync} from 'node:fs';
import {readSettings, settingsSchema} from '../../server/src/settings';

const required = {
  DATABASE_URL: 'postgres://localhost/turnout',
  PUBLIC_URL: 'https://turnout.example',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Turnout <hello@turnout.example>',
};

test('stray spaces, capitals and empty values do no harm', () => {
  const settings = readSettings({
    ...required,
    PUBLIC_URL: 'https://Turnout.example/\r',
    TRUSTED_PROXIES: ' 10.0.0.0/8, ::1 loopback,',
    LOG_LEVEL: 'WARN ',
    PORT: '',
    MAP_STYLE_URL: ' ',
  });

  expect(settings).toEqual({
    ...readSettings(required),
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1', 'loopback'],
    LOG_LEVEL: 'warn',
  });
});

test.each([
  ['DATABASE_URL', 'localhost/turnout', 'postgres://'],
  ['PUBLIC_URL', 'turnout.example', 'https://'],
  ['PUBLIC_URL', 'https://example.org/turnout', 'no path'],
  ['SMTP_URL', 'mail.example:587', 'smtp://'],
  ['MAIL_FROM', 'Turnout', 'address'],
  ['PORT', 'http', 'number'],
  ['DEFAULT_LAT', '95', '90'],
  ['TRUSTED_PROXIES', 'true', 'addresses or ranges'],
  ['ANDROID_CERT_SHA256', 'AB:CD', '32 pairs'],
  ['TERMS_URL', 'javascript:void(0)', 'https://'],
])('%s=%s is refused with what to write', (name, value, hint) => {
  expect(() => readSettings({...required, [name]: value})).toThrow(
    new RegExp(`${name}: .*${hint}`),
  );
});

test('the manual lists every setting, and no other', () => {
  const manual = readFileSync('docs/operations.md', 'utf8');
  expect(manual.match(/(?<=^\| `)[A-Z][A-Z\d_]+(?=`)/gm)).toEqual(
    Object.keys(settingsSchema.shape),
  );
});
