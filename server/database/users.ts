import type {User} from '../../models/account';
import type {Instant} from '../../models/time';
import type {Db, UserRow} from './tables';

/** Adds a confirmed account, unless its id or address is taken. With no password hash, nobody can sign in to it. */
export async function insertUser(
  db: Db,
  user: User & {passwordHash: string | null},
  createdAt: Instant,
): Promise<void> {
  await db
    .insertInto('users')
    .values({...user, isSuspended: 0, createdAt})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export const findUser = (db: Db, email: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
