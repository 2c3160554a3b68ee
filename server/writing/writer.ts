import {sql} from 'kysely';

import type {User} from '../../models/account';
import type {AnswerHead} from '../../models/pages';
import {
  entryIdOf,
  type Outcome,
  type Write,
  writeSchema,
} from '../../models/writes';
import {countAttempts} from '../accounts/attempts';
import {userOfToken} from '../accounts/sessions';
import {type Backend, describeFault} from '../backend';
import type {Commit} from '../database/commit';
import {readHead, readNamedEntries, type Rows} from '../reading/rows';
import {malformed, refusal, Refused} from '../refusal';
import {createEntry, deleteEntry, editEntry} from './entries';
import {addFeedback} from './feedback';
import {onlyOnce} from './receipts';
import {addComment, addReaction} from './responses';
import {resultOfRefusal, type WriteResult} from './result';

export interface Caller {
  token?: string;
  network: string;
}

interface Writer {
  backend: Backend;
  commit: Commit;
  user?: User;
  network: string;
}

export type BatchAnswer = AnswerHead & Rows & {outcomes: Outcome[]};

/** Each handler makes all its checks before its first change, so a refusal leaves nothing to undo. */
function handle(
  commit: Commit,
  user: User,
  write: Exclude<Write, {op: 'feedback'}>,
): Promise<WriteResult> {
  switch (write.op) {
    case 'create':
      return createEntry(commit, user, write.body);
    case 'edit':
      return editEntry(commit, user, write.entryId, write.body);
    case 'delete':
      return deleteEntry(commit, user, write.entryId);
    case 'comment':
      return addComment(commit, user, write.entryId, write.body);
    case 'react':
      return addReaction(commit, user, write.entryId, write.body);
  }
}

function refusalAsResult(error: unknown): WriteResult {
  if (error instanceof Refused) {
    return resultOfRefusal(error);
  }
  throw error;
}

/** A handler's refusal is a result, and gets a receipt. What this throws gets none, and may be retried. */
async function perform(
  {backend, commit, user, network}: Writer,
  key: string | undefined,
  write: Write,
): Promise<WriteResult> {
  const {standIn} = backend;
  standIn?.refuseWriteIfSet();
  const once = (owner: string, handler: () => Promise<WriteResult>) => {
    const run = () => handler().catch(refusalAsResult);
    return key === undefined || standIn?.switches.idempotency === false
      ? run()
      : onlyOnce(commit, {owner, key, write}, run);
  };
  if (write.op === 'feedback') {
    const refused = await countAttempts(backend, commit.db, [
      {kind: 'networkFeedback', subject: network},
    ]);
    if (refused) {
      throw refused;
    }
    // Its key has no owner, so that a repeat is known after a sign-in or sign-out too.
    return once('', () => addFeedback(commit, write.body));
  }
  if (!user) {
    throw refusal(401, 'sign_in_needed');
  }
  return once(user.id, () => handle(commit, user, write));
}

/** The token is checked inside the commit, so that nothing is written for an account that has just gone. */
function asWriter<Result>(
  backend: Backend,
  {token, network}: Caller,
  work: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  return backend.store.commit(async commit => {
    const user = await userOfToken(commit.db, token, commit.now);
    if (token !== undefined && !user) {
      throw refusal(401, 'sign_in_needed');
    }
    return work({backend, commit, user, network});
  });
}

export const applyWrite = (
  backend: Backend,
  caller: Caller,
  key: string | undefined,
  write: Write,
): Promise<WriteResult> =>
  asWriter(backend, caller, writer => perform(writer, key, write));

/** A fault undoes this write alone. */
async function performAlone(
  writer: Writer,
  key: string,
  write: Write,
): Promise<WriteResult> {
  const {db} = writer.commit;
  await sql`savepoint one_write`.execute(db);
  const result = await perform(writer, key, write)
    .catch(refusalAsResult)
    .catch(async (fault: unknown) => {
      writer.backend.log(`A write failed: ${describeFault(fault)}`);
      await sql`rollback to savepoint one_write`.execute(db);
      return resultOfRefusal(refusal(500, 'server_trouble'));
    });
  await sql`release savepoint one_write`.execute(db);
  return result;
}

/** The whole batch is one transaction, and so one wait for the disk. */
export function applyBatch(
  backend: Backend,
  caller: Caller,
  writes: {key: string; write?: unknown}[],
): Promise<BatchAnswer> {
  return asWriter(backend, caller, async writer => {
    const outcomes: Outcome[] = [];
    const named: string[] = [];
    for (const {key, write} of writes) {
      const parsed = writeSchema.safeParse(write);
      if (parsed.success) {
        const {status, answer} = await performAlone(writer, key, parsed.data);
        outcomes.push({key, status, error: answer.error});
        const entryId = entryIdOf(parsed.data);
        named.push(...(entryId ? [entryId] : []));
      } else {
        const [{path, message}] = parsed.error.issues;
        const field = path.join('.').replace(/^body\./, '');
        const {status, error} = malformed(field, message);
        outcomes.push({key, status, error});
      }
    }
    const {db, now} = writer.commit;
    const {jsonColumn} = backend.store;
    return {
      ...(await readHead(db, now)),
      ...(await readNamedEntries(
        {db, jsonColumn, userId: writer.user?.id},
        named,
      )),
      outcomes,
    };
  });
}
