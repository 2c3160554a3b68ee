import {z} from 'zod';

import {instantSchema} from './time';

// No field takes free text or an identifier, so a report cannot say who, where or what was typed.

export const MAX_EVENTS = 100;
export const MAX_CRASHES = 5;
export const MAX_FRAMES = 20;

export const appBuildSchema = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().regex(/^[\w.+-]{1,40}$/),
});
export type AppBuild = z.output<typeof appBuildSchema>;

/** The name of a route or of an error's class. */
export const codeNameSchema = z.string().regex(/^[A-Za-z]{1,60}$/);

export const usageEventSchema = z.object({
  name: z.literal('screen_viewed'),
  screen: codeNameSchema,
  /** Cut to the hour, so that it cannot be matched with an entry's time. */
  time: instantSchema,
});
export type UsageEvent = z.output<typeof usageEventSchema>;

/** `function file:line:column` */
export const frameSchema = z
  .string()
  .regex(/^[\w$.<>?]{1,80} [\w.-]{1,80}:\d{1,9}:\d{1,9}$/);

export const crashSchema = z.object({
  errorName: codeNameSchema,
  /** Innermost first. The error's message is left out: it can quote anything. */
  frames: z.array(frameSchema).max(MAX_FRAMES),
  screen: codeNameSchema.nullable(),
  /** Whether it took the screen or the app down. */
  fatal: z.boolean(),
  time: instantSchema,
});
export type Crash = z.output<typeof crashSchema>;

/** The body of `POST /events`. */
export const eventBatchSchema = appBuildSchema.extend({
  events: z.array(usageEventSchema).min(1).max(MAX_EVENTS),
});
export type EventBatch = z.output<typeof eventBatchSchema>;

/** The body of `POST /crashes`. */
export const crashBatchSchema = appBuildSchema.extend({
  crashes: z.array(crashSchema).min(1).max(MAX_CRASHES),
});
export type CrashBatch = z.output<typeof crashBatchSchema>;
