import type {Session} from '../account/session';
import type {Database} from '../database/database';
import type {Link} from './link';

/** What each step of a sync works with. */
export interface SyncContext {
  db: Database;
  session: Session;
  link: Link;
  /** Those known to need no earlier history, so that a sync need not count their eruptions again. */
  frequentGeysers: Set<string>;
  newId(): string;
}
