import type {User} from '../../models/account';
import type {Session} from '../account/session';
import type {Database} from '../database/database';
import type {Ports} from '../ports';
import type {Action} from './entryWrites';

export interface ActionParts extends Pick<Ports, 'now' | 'newId'> {
  db: Database;
  session: Session;
  syncSoon(): void;
}

/** Runs a user's action in one transaction, and starts a sync once it is committed. */
export async function act<Who extends User | null, Result>(
  {db, now, newId, syncSoon}: ActionParts,
  user: Who,
  work: (action: Action<Who>) => Promise<Result>,
): Promise<Result> {
  const result = await db.write(tx => work({tx, user, now: now(), newId}));
  syncSoon();
  return result;
}
