import {z} from 'zod';

/** Lower-cased, so that one id never has two spellings. */
export const uuidSchema = z.guid().toLowerCase();

/** A slug of the geyser's name, such as `old-faithful`. */
export const geyserIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);
