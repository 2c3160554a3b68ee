import type {User} from '../models/account';
import type {Entry} from '../models/entry';
import type {Instant} from '../models/time';
import type {NewEntry} from '../models/writes';
import {tidyEntry} from './validation';

/** A new entry as the server stores it, and as its author sees it until then. */
export const firstVersion = (
  made: NewEntry,
  author: User,
  createdAt: Instant,
): Entry => ({
  id: made.id,
  ...tidyEntry(made),
  authorId: author.id,
  authorName: author.fullName,
  status: 'active',
  confirmCount: 0,
  flagCount: 0,
  rev: 1,
  createdAt,
  updatedAt: createdAt,
});
