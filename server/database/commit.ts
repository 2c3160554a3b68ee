import {sql} from 'kysely';

import type {Instant} from '../../models/time';
import type {Db} from './tables';

/** A write transaction whose changes reach phones. */
export interface Commit {
  db: Db;
  /** Goes on every row that it changes. */
  stamp: Instant;
  now: Instant;
}

/**
 * Must be the transaction's first statement. The clock row stays locked until the end,
 * so stamps rise in commit order however many processes write.
 */
export async function beginCommit(db: Db, now: Instant): Promise<Commit> {
  const least = Math.floor(now);
  const {stamp} = await db
    .updateTable('site')
    .set({
      stamp: sql`case when stamp < ${least} then ${least} else stamp + 1 end`,
    })
    .returning('stamp')
    .executeTakeFirstOrThrow();
  return {db, stamp, now: least};
}
