import {z} from 'zod';

import {entrySchema, reactionSchema} from './entry';
import {uuidSchema} from './ids';

export const userSchema = z.object({
  id: uuidSchema,
  fullName: z.string(),
  email: z.string(),
});
export type User = z.output<typeof userSchema>;

// These are only shapes: `rules/accountValidation` holds the limits.
const email = z.string().trim().toLowerCase();
const code = z.string().trim();
const password = z.string();

export const emailOnlySchema = z.object({email});
export const signInSchema = z.object({email, password});
export const signUpSchema = signInSchema.extend({fullName: z.string().trim()});
export const verifySchema = z.object({email, code});
export const resetPasswordSchema = z.object({email, code, password});

export type SignIn = z.output<typeof signInSchema>;
export type SignUp = z.output<typeof signUpSchema>;
export type Verify = z.output<typeof verifySchema>;
export type ResetPassword = z.output<typeof resetPasswordSchema>;

export const signedInSchema = z.object({
  user: userSchema,
  accessToken: z.string(),
});
export type SignedIn = z.output<typeof signedInSchema>;

/** The answer of a route that has nothing else to say. A portal's empty page cannot pass for it. */
export const doneSchema = z.object({ok: z.literal(true)});

/** Newest first. `next` is the `after` parameter for the following page. */
export const ownEntriesSchema = z.object({
  entries: z.array(entrySchema),
  next: z.string().nullable(),
});
export type OwnEntries = z.output<typeof ownEntriesSchema>;

export const ownReactionsSchema = z.object({
  reactions: z.array(reactionSchema),
});

export const MAX_ID_LIST = 1000;
export const idListSchema = z.object({
  ids: z.array(uuidSchema).max(MAX_ID_LIST),
});
