import type {Write} from '../models/writes';

/** How a failed write can still reach the server. `final` is for refusals that no edit can mend. */
export type Recovery = 'mend' | 'resend' | 'clash' | 'recreate' | 'final';

const ENTRY_IS_GONE = ['entry_deleted', 'entry_missing', 'id_taken'];
const BEYOND_MENDING = [
  ...ENTRY_IS_GONE,
  'entry_hidden',
  'own_entry',
  'already_reacted',
  'not_author',
  'too_many_comments',
  'made_too_long_ago',
  'account_suspended',
];

/** What the user typed into a write. Null for a deletion, a confirmation and an entry without text. */
export function textOf(write: Write): string | null {
  switch (write.op) {
    case 'delete':
      return null;
    case 'react':
      return write.body.reason;
    default:
      return write.body.text;
  }
}

export const isEditable = (write: Write): boolean =>
  write.op === 'react' ? write.body.kind === 'flag' : write.op !== 'delete';

export function recoveryOf(write: Write, errorCode: string): Recovery {
  const isEntry = write.op === 'create' || write.op === 'edit';
  if (isEntry && errorCode === 'entry_changed') {
    return 'clash';
  }
  if (isEntry && ENTRY_IS_GONE.includes(errorCode)) {
    return 'recreate';
  }
  if (BEYOND_MENDING.includes(errorCode)) {
    return 'final';
  }
  return isEditable(write) ? 'mend' : 'resend';
}
