import { z } from 'zod';
import { emailSchema } from './email.js';
import { MINUTE_MS, TEXT_LIMITS } from './limits.js';
import { isReservedName } from './reservedNames.js';
import { codeSchema, idSchema, passwordSchema, textSchema } from './schemas.js';

export const CODE_LIMITS = { digits: 6, lifetimeMs: 10 * MINUTE_MS, wrongTries: 5 };

/** How long after a code sign-in the password may be set without giving the current one. */
export const PASSWORD_RECOVERY_MS = 15 * MINUTE_MS;

// A password that is being tried is only right or wrong, whatever its length.
const triedPasswordSchema = z.string().regex(/^[^\0]*$/, 'has a character that cannot be stored');

const callerSchema = z.object({ email: emailSchema, deviceId: idSchema.optional() });

export const codeRequestSchema = callerSchema.extend({
  language: z.enum(['ru', 'en']).default('ru'),
});
export const codeSignInSchema = callerSchema.extend({ code: codeSchema });
export const passwordSignInSchema = callerSchema.extend({ password: triedPasswordSchema });
export const passwordChangeSchema = z.object({
  password: passwordSchema,
  currentPassword: triedPasswordSchema.optional(),
});

// Line breaks, controls and changes of writing direction would garble the text around a name.
const DISRUPTIVE = /[\p{Cc}\u2028-\u202E\u2066-\u2069]/u;

export const profileEditSchema = z.object({
  displayName: textSchema(TEXT_LIMITS.displayName)
    .refine((name) => !DISRUPTIVE.test(name), {
      message: 'must be one line of visible characters',
      params: { problem: 'badCharacter' },
    })
    .refine((name) => !isReservedName(name), {
      message: 'is a word that the app shows in place of a name',
      params: { problem: 'reservedName' },
    }),
});

/** An empty `name` removes it, and without one the favourite keeps the name that it has. */
export const favoriteSchema = z.object({ name: textSchema(TEXT_LIMITS.favoriteName).optional() });
