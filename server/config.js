import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { emailSchema } from '../rules/index.js';

const commaList = (item) =>
  z
    .string()
    .transform((list) => list.split(',').flatMap((entry) => entry.trim() || []))
    .pipe(z.array(item))
    .default([]);

const dailyLimit = (usual) => z.coerce.number().int().min(1).default(usual);

const settingsSchema = z
  .object({
    NODE_ENV: z.string().default('development'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3001),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    WEB_DIR: z.string().default(fileURLToPath(new URL('../dist/web', import.meta.url))),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    JWT_SECRET: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// address' }).optional(),
    MAIL_FROM: z.string().optional(),
    MODERATOR_EMAILS: commaList(emailSchema),
    OPERATOR_CONTACT: z.string().trim().max(200).optional(),
    PRIVACY_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' }).optional(),
    DAILY_SPOTS: dailyLimit(300),
    DAILY_CHECKS: dailyLimit(100),
    DAILY_DISPUTES: dailyLimit(20),
    DAILY_REPORTS: dailyLimit(20),
    DAILY_PHOTOS: dailyLimit(200),
    DAILY_RENAMES: dailyLimit(5),
    CORS_ORIGINS: commaList(z.url().transform((url) => new URL(url).origin)),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .superRefine((settings, context) => {
    const refuse = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
    if (settings.NODE_ENV !== 'production') return;
    for (const name of ['JWT_SECRET', 'SMTP_URL', 'MAIL_FROM']) {
      if (!settings[name]) refuse(name, 'is required in production');
    }
    if (settings.JWT_SECRET?.length < 32) refuse('JWT_SECRET', 'must have at least 32 characters');
  });

/** A fault in how the program was set up or called, which its message alone explains. */
export class SetupError extends Error {}

export function readConfig(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { success, data: settings, error } = settingsSchema.safeParse(given);
  if (!success) {
    const problems = error.issues.map(({ path: [name], message }) => `  ${name}: ${message}`);
    throw new SetupError(`These settings are wrong:\n${problems.join('\n')}`);
  }
  return {
    isProduction: settings.NODE_ENV === 'production',
    port: settings.PORT,
    host: settings.HOST,
    dataDir: path.resolve(settings.DATA_DIR),
    webDir: path.resolve(settings.WEB_DIR),
    databaseUrl: settings.DATABASE_URL,
    jwtSecret: settings.JWT_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    moderatorEmails: settings.MODERATOR_EMAILS,
    operatorContact: settings.OPERATOR_CONTACT,
    privacyUrl: settings.PRIVACY_URL,
    dailyLimits: {
      spots: settings.DAILY_SPOTS,
      checks: settings.DAILY_CHECKS,
      disputes: settings.DAILY_DISPUTES,
      reports: settings.DAILY_REPORTS,
      photos: settings.DAILY_PHOTOS,
      renames: settings.DAILY_RENAMES,
    },
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
  };
}
