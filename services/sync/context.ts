import type {Session} from '../account/session';
import type {Database} from '../database/database';
import type {Link} from './link';

/** What each step of a sync works with. */
export interface SyncContext {
  db: Database;
  session: Session;
  link: Link;
  newId(): string;
}
