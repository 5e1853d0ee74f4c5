import { readConfig, SetupError } from './config.js';

const PRODUCTION = {
  NODE_ENV: 'production',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.org',
  MAIL_FROM: 'map@example.org',
};

test('by default the server is local, trusts no proxy and allows no other origin', () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    port: 3001,
    host: '127.0.0.1',
    databaseUrl: undefined,
    trustedProxies: 0,
    corsOrigins: [],
  });
});

test('lists are read as people type them', () => {
  const config = readConfig({
    MODERATOR_EMAILS: ' One@Example.org, two@example.org ,',
    CORS_ORIGINS: 'https://map.example.org/',
  });
  expect(config.moderatorEmails).toEqual(['one@example.org', 'two@example.org']);
  expect(config.corsOrigins).toEqual(['https://map.example.org']);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/parking'],
  ['SMTP_URL', 'smtp.example.org'],
  ['MODERATOR_EMAILS', 'nobody'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(SetupError);
  expect(() => readConfig({ [name]: value })).toThrow(name);
});

test.each(['JWT_SECRET', 'SMTP_URL', 'MAIL_FROM'])('production needs %s', (name) => {
  expect(readConfig(PRODUCTION).isProduction).toBe(true);
  expect(() => readConfig({ ...PRODUCTION, [name]: '' })).toThrow(`${name}: is required`);
});

test('production refuses a short secret without printing it', () => {
  const read = () => readConfig({ ...PRODUCTION, JWT_SECRET: 'hunter2' });
  expect(read).toThrow('at least 32');
  expect(read).not.toThrow('hunter2');
});
