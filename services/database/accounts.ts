import type {User} from '../../models/account';
import {removeAuthor} from './entryStorage';
import {readFact, writeFact} from './facts';
import {removeOrphanReactions} from './reactions';
import type {Transaction} from './sql';

/** Makes `user` the one who is signed in. */
export async function rememberUser(tx: Transaction, user: User): Promise<void> {
  const accounts = (await readFact(tx, 'accounts')) ?? [];
  // A restore can lose an account. Whoever confirms the same address again is the same person.
  const formerId = accounts.find(({email}) => email === user.email)?.id;
  if (formerId && formerId !== user.id) {
    for (const table of ['outbox', 'salvage']) {
      await tx.run(
        `UPDATE ${table} SET user_id = ? WHERE user_id = ?`,
        user.id,
        formerId,
      );
    }
  }
  await writeFact(tx, 'accounts', [
    ...accounts.filter(({email}) => email !== user.email),
    {id: user.id, email: user.email},
  ]);
  await writeFact(tx, 'user', user);
  await writeFact(tx, 'reactionsLoadedFor', null);
}

/** Removes every trace of a deleted account, whether or not it was used on this phone. */
export async function eraseAccount(tx: Transaction, id: string): Promise<void> {
  await removeAuthor(tx, id);
  await removeOrphanReactions(tx);
  for (const table of ['outbox', 'salvage', 'reactions']) {
    await tx.run(`DELETE FROM ${table} WHERE user_id = ?`, id);
  }
  // Local values that belong to a user, such as a half-filled form, have the id in their name.
  await tx.run('DELETE FROM facts WHERE instr(name, ?)', id);
  const accounts = (await readFact(tx, 'accounts')) ?? [];
  await writeFact(
    tx,
    'accounts',
    accounts.filter(account => account.id !== id),
  );
  if ((await readFact(tx, 'user'))?.id === id) {
    await writeFact(tx, 'user', null);
  }
  tx.touch('all');
}
