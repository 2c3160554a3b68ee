import assert from 'node:assert/strict';

import {DAY, FOREVER} from '../../models/time';
import type {QueuedWrite} from '../../models/views';
import {entryIdOf} from '../../models/writes';
import {spanOfMonth} from '../../rules/parkTime';
import {contains} from '../../rules/spans';
import {tidyEntry} from '../../rules/validation';
import {entryOfRow} from '../../server/database/entries';
import type {Db} from '../../server/database/tables';
import {readAllWrites} from '../../services/database/outbox';
import {Sql} from '../../services/database/sql';
import {EVERYTHING} from '../support/world';
import {
  type Actor,
  lineageOf,
  type RecordedEntry,
  type UserRecord,
} from './record';
import type {SimulatedPhone} from './simulatedPhone';

type Leftover = QueuedWrite & {phone: number};

export async function readServer(db: Db) {
  const entries = await db.selectFrom('entries').selectAll().execute();
  return {
    entries: new Map(entries.map(row => [row.id, entryOfRow(row)])),
    // Copied, since under Jest a native module's arrays never equal the test's own.
    comments: [...(await db.selectFrom('comments').selectAll().execute())],
    reactions: [...(await db.selectFrom('reactions').selectAll().execute())],
    feedback: [...(await db.selectFrom('feedback').select('text').execute())],
  };
}
type Server = Awaited<ReturnType<typeof readServer>>;

export const readOutbox = (phone: SimulatedPhone) =>
  readAllWrites(new Sql(phone.device.driver));

const textOf = ({write}: Leftover) =>
  'body' in write && 'text' in write.body ? write.body.text : null;

/** The error codes that the record allows for a write left in a queue. `undefined` is still pending. */
function predictedFates(
  record: UserRecord,
  item: Leftover,
  leftovers: Leftover[],
) {
  const {write} = item;
  if (write.op === 'feedback' || write.op === 'delete') {
    return [];
  }
  const entry = record.entry(entryIdOf(write)!);
  const fates: (string | undefined)[] = [];
  if (write.op === 'create' || write.op === 'edit') {
    const version = record.version(entry.id, write.body.text);
    const lineage = lineageOf(version);
    if (version.wasInFuture) {
      fates.push('time_in_future');
    }
    const rivals = entry.versions.filter(
      other => other.phone !== item.phone && !lineage.includes(other),
    );
    if (write.op === 'edit' && rivals.length > 0) {
      fates.push('entry_changed');
    }
  }
  if (write.op !== 'create') {
    if (entry.deletions.length > 0) {
      fates.push('entry_deleted');
    }
    if (
      leftovers.some(
        other =>
          other.write.op === 'create' && other.write.body.id === entry.id,
      )
    ) {
      fates.push(undefined);
    }
  }
  if (
    write.op === 'react' &&
    entry.reactions.some(
      ({userId, kind}) => userId === item.userId && kind !== write.body.kind,
    )
  ) {
    fates.push('already_reacted');
  }
  return fates;
}

function checkDeleted(
  entry: RecordedEntry,
  server: Server,
  accountedFor: Set<string | null>,
) {
  assert.ok(!server.entries.has(entry.id), 'A deleted entry is on the server');
  // Deleting an entry withdraws only what the same user still had queued for it on the same phone.
  const isWithdrawn = ({phone, userId}: Actor) =>
    entry.deletions.some(by => by.phone === phone && by.userId === userId);
  const covered = entry.versions
    .filter(({fields}) => accountedFor.has(fields.text))
    .flatMap(lineageOf);
  for (const version of entry.versions) {
    assert.ok(
      covered.includes(version) || isWithdrawn(version),
      `"${version.fields.text}" was lost`,
    );
  }
  for (const comment of entry.comments) {
    assert.ok(
      accountedFor.has(comment.text) || isWithdrawn(comment),
      `"${comment.text}" was lost`,
    );
  }
}

function checkStanding(
  record: UserRecord,
  entry: RecordedEntry,
  server: Server,
  leftovers: Leftover[],
) {
  const stored = server.entries.get(entry.id);
  const kept = leftovers.map(textOf);
  const standing = lineageOf(
    stored ? record.version(entry.id, stored.text) : null,
  );
  if (stored) {
    assert.deepEqual(
      tidyEntry(stored),
      standing[0].fields,
      'The server holds what nobody wrote',
    );
    assert.equal(
      stored.authorId,
      entry.authorId,
      'An entry has the wrong author',
    );
    assert.ok(stored.rev <= standing.length, 'An edit was applied twice');
    assert.ok(!kept.includes(stored.text), 'A write both landed and failed');
  }
  const drafts = entry.versions
    .filter(({fields}) => kept.includes(fields.text))
    .flatMap(lineageOf);
  for (const version of entry.versions) {
    assert.ok(
      standing.includes(version) || drafts.includes(version),
      `"${version.fields.text}" was lost`,
    );
  }

  const comments = server.comments.filter(({entryId}) => entryId === entry.id);
  assert.deepEqual(
    comments.map(({authorId, text}) => `${authorId} ${text}`).sort(),
    entry.comments
      .filter(({text}) => !kept.includes(text))
      .map(({userId, text}) => `${userId} ${text}`)
      .sort(),
    'Comments are not on the server exactly once',
  );

  const reactions = server.reactions.filter(
    ({entryId}) => entryId === entry.id,
  );
  assert.deepEqual(
    reactions.map(({userId}) => userId).sort(),
    [...new Set(entry.reactions.map(({userId}) => userId))].sort(),
    'Reactions are not one for each user',
  );
  for (const {userId, kind} of reactions) {
    assert.ok(
      entry.reactions.some(
        made => made.userId === userId && made.kind === kind,
      ),
    );
  }
  assert.equal(
    (stored?.confirmCount ?? 0) + (stored?.flagCount ?? 0),
    reactions.length,
  );
}

/** `everOnServer` holds each text that the server had at any moment. */
export async function checkAgainstRecord(
  record: UserRecord,
  server: Server,
  everOnServer: Set<string | null>,
  phones: SimulatedPhone[],
) {
  const leftovers: Leftover[] = [];
  for (const phone of phones) {
    leftovers.push(
      ...(await readOutbox(phone)).map(item => ({...item, phone: phone.index})),
    );
  }
  for (const item of leftovers) {
    assert.ok(
      predictedFates(record, item, leftovers).includes(item.error?.code),
      `Nothing explains this write's fate: ${JSON.stringify(item)}`,
    );
  }
  for (const id of server.entries.keys()) {
    record.entry(id);
  }
  const accountedFor = new Set([...everOnServer, ...leftovers.map(textOf)]);
  for (const entry of record.entries.values()) {
    if (entry.deletions.length > 0) {
      checkDeleted(entry, server, accountedFor);
    } else {
      checkStanding(record, entry, server, leftovers);
    }
  }
  assert.deepEqual(
    server.feedback.map(({text}) => text).sort(),
    [...record.feedback].sort(),
    'Feedback is not on the server exactly once',
  );
  return leftovers.filter(({error}) => error).length;
}

/** The phone shows exactly the server's rows for the time that it holds. */
export async function checkPhone(
  phone: SimulatedPhone,
  server: Server,
  now: number,
) {
  const {reader} = phone.app;
  const recent = {from: now - 7 * DAY, to: FOREVER};
  assert.equal(
    await reader.coverage(recent),
    'whole',
    'The last 7 days are not held',
  );
  const shown = (await reader.entriesIn(EVERYTHING)).filter(
    ({syncState}) => syncState !== 'failed',
  );
  const ids = new Set(shown.map(({id}) => id));
  for (const stored of server.entries.values()) {
    const held = await reader.heldSpans(stored.geyserId);
    assert.ok(
      ids.has(stored.id) || !held.some(span => contains(span, stored.time)),
      'A held entry is missing',
    );
  }

  for (const entry of shown) {
    const stored = server.entries.get(entry.id);
    assert.ok(stored, 'A phone shows an entry that the server lacks');
    const isHeld = (await reader.heldSpans(entry.geyserId)).some(span =>
      contains(span, entry.time),
    );
    if (!isHeld) {
      // An author's own upload stays in view on a day that was never downloaded.
      assert.deepEqual(
        tidyEntry(entry),
        tidyEntry(stored),
        'A phone and the server differ',
      );
      continue;
    }
    assert.deepEqual(
      entry,
      {...stored, serverId: entry.id, syncState: 'synced'},
      'A phone and the server differ',
    );
    const {comments, ownReaction} = (await reader.entry(entry.id))!;
    assert.deepEqual(
      comments
        .map(({id, authorId, text}) => `${id} ${authorId} ${text}`)
        .sort(),
      server.comments
        .filter(({entryId}) => entryId === entry.id)
        .map(({id, authorId, text}) => `${id} ${authorId} ${text}`)
        .sort(),
      "A phone's comments differ",
    );
    const reaction = server.reactions.find(
      ({entryId, userId}) => entryId === entry.id && userId === phone.userId,
    );
    assert.equal(
      ownReaction?.kind,
      reaction?.kind,
      "A phone's own reaction differs",
    );
  }

  for (const month of phone.deletedMonths) {
    assert.equal(
      await reader.coverage(spanOfMonth(month)),
      'none',
      'A deleted month was refilled',
    );
    const strays = await reader.entriesIn(spanOfMonth(month));
    assert.ok(
      strays.every(({rev, syncState}) => rev > 1 || syncState !== 'synced'),
      'A deleted month was refilled',
    );
  }
}
