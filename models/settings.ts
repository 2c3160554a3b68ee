import {z} from 'zod';

import {geyserIdSchema} from './ids';

export const THEMES = ['light', 'dark', 'auto'] as const;

/** `HH:MM` on the phone's own clock. */
export type ClockTime = string;
const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** On until the user says otherwise. A value that cannot be read may have been a no. */
const consent = z.boolean().default(true).catch(false);

/** Each key falls back alone, so that one missing or damaged value costs no other. */
export const settingsSchema = z.object({
  onboarded: z.boolean().catch(false),
  theme: z.enum(THEMES).catch('auto'),
  nightStart: clockTime.catch('20:00'),
  nightEnd: clockTime.catch('06:00'),
  /** The last approximate position, kept so that the theme is right from the first frame. */
  sunPosition: z
    .object({
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
    })
    .nullable()
    .catch(null),
  analyticsOn: consent,
  crashOn: consent,
  reminderOn: z.boolean().catch(false),
  reminderTime: clockTime.catch('07:00'),
  lastEntryGeyserId: geyserIdSchema.nullable().catch(null),
});
export type Settings = z.output<typeof settingsSchema>;
