import assert from 'node:assert/strict';

import type {EntryFields} from '../../models/entry';
import {DAY, HOUR, MINUTE, wholeSecond} from '../../models/time';
import type {ShownEntry} from '../../models/views';
import {addMonths, parkMonthOf, spanOfMonth} from '../../rules/parkTime';
import {Refusal} from '../../services/refusal';
import type {Random} from '../support/random';
import {EVERYTHING} from '../support/world';
import type {UserRecord} from './record';
import type {SimulatedPhone} from './simulatedPhone';

export const GEYSERS = ['old-faithful', 'grand', 'daisy', 'castle'];

export interface Scene {
  random: Random;
  record: UserRecord;
  /** The true time, which is the server's. */
  now(): number;
}

export const randomFields = (
  {random, record}: Scene,
  time: number,
): EntryFields => ({
  geyserId: random.pick(GEYSERS),
  kind: 'eruption',
  time: wholeSecond(time),
  uncertaintyMin: random.below(3),
  type: random.pick(['major', 'minor']),
  durationSec: random.chance(0.5) ? 1 + random.below(600) : null,
  text: record.newText(),
  attachments: random.chance(0.2) ? ['https://youtu.be/example'] : [],
});

/** Whether the app said "Saved". Only the listed refusals, or being killed, may stop it. */
async function saved(
  phone: SimulatedPhone,
  action: Promise<void>,
  ...mayRefuse: string[]
) {
  try {
    await action;
    return true;
  } catch (error) {
    if (
      phone.isDead ||
      (error instanceof Refusal && mayRefuse.includes(error.problems[0].code))
    ) {
      return false;
    }
    throw error;
  }
}

/** Recent entries are the likeliest, so that phones often meet on the same one. */
async function pickEntry(
  {random, record}: Scene,
  phone: SimulatedPhone,
  suits: (entry: ShownEntry) => boolean,
) {
  const shown = await phone.app.reader.entriesIn(EVERYTHING);
  assert.equal(
    new Set(shown.map(({id}) => id)).size,
    shown.length,
    'An entry shows twice',
  );
  for (const entry of shown) {
    const {authorId, deletions} = record.entry(entry.id);
    assert.equal(entry.authorId, authorId, 'An entry shows the wrong author');
    assert.ok(
      entry.syncState === 'synced' || authorId === phone.userId,
      "Another's draft shows",
    );
    assert.ok(
      !deletions.some(
        by => by.phone === phone.index && by.userId === phone.userId,
      ),
      'A deleted entry is back',
    );
  }
  const suitable = shown.filter(suits);
  return random.pick(random.chance(0.7) ? suitable.slice(-3) : suitable) as
    ShownEntry | undefined;
}

type Deed = (
  scene: Scene,
  phone: SimulatedPhone,
  userId: string,
) => Promise<void>;

const versionBy = (
  scene: Scene,
  phone: SimulatedPhone,
  userId: string,
  fields: EntryFields,
) => ({
  phone: phone.index,
  userId,
  fields,
  wasInFuture: fields.time > scene.now() + 5 * MINUTE,
});

const log: Deed = async (scene, phone, userId) => {
  const {random, record} = scene;
  const age = random.chance(0.8)
    ? random.below(10 * MINUTE)
    : random.below(29 * DAY);
  const fields = randomFields(scene, phone.device.now() - age);
  const id = random.uuid();
  if (await saved(phone, phone.app.journal.logEntry(id, fields))) {
    record.created(id, versionBy(scene, phone, userId, fields));
  }
};

const edit: Deed = async (scene, phone, userId) => {
  const {random, record} = scene;
  const seen = await pickEntry(
    scene,
    phone,
    entry => entry.authorId === userId,
  );
  if (!seen) {
    return;
  }
  const shift = random.weighted([
    [6, 0],
    [2, -random.below(3 * HOUR)],
    [1, -random.below(12 * DAY)],
    [1, random.below(HOUR)],
  ]);
  const fields = randomFields(scene, seen.time + shift);
  const editing = phone.app.journal.editEntry(seen, fields);
  if (await saved(phone, editing, 'time_in_future', 'time_too_old')) {
    record.entry(seen.id).versions.push({
      ...versionBy(scene, phone, userId, fields),
      parent: record.version(seen.id, seen.text),
    });
  }
};

const remove: Deed = async (scene, phone, userId) => {
  const seen = await pickEntry(
    scene,
    phone,
    entry => entry.authorId === userId,
  );
  if (seen && (await saved(phone, phone.app.journal.deleteEntry(seen.id)))) {
    scene.record.entry(seen.id).deletions.push({phone: phone.index, userId});
  }
};

const comment: Deed = async (scene, phone, userId) => {
  const seen = await pickEntry(scene, phone, () => true);
  const [id, text] = [scene.random.uuid(), scene.record.newText()];
  if (
    seen &&
    (await saved(phone, phone.app.journal.comment(id, seen.id, text)))
  ) {
    scene.record
      .entry(seen.id)
      .comments.push({phone: phone.index, userId, id, text});
  }
};

const react: Deed = async (scene, phone, userId) => {
  const seen = await pickEntry(
    scene,
    phone,
    entry => entry.authorId !== userId,
  );
  const kind = scene.random.pick(['confirm', 'flag'] as const);
  const reaction = {kind, reason: kind === 'flag' ? 'Wrong geyser' : null};
  if (
    seen &&
    (await saved(
      phone,
      phone.app.journal.react(seen.id, reaction),
      'already_reacted',
    ))
  ) {
    scene.record
      .entry(seen.id)
      .reactions.push({phone: phone.index, userId, kind});
  }
};

const sendFeedback: Deed = async ({random, record}, phone) => {
  const feedback = {text: record.newText(), deviceInfo: null};
  if (
    await saved(phone, phone.app.journal.sendFeedback(random.uuid(), feedback))
  ) {
    record.feedback.push(feedback.text);
  }
};

const pastMonth = ({random, now}: Scene) =>
  addMonths(parkMonthOf(now()), -random.below(5));

const download: Deed = async (scene, phone) => {
  const month = pastMonth(scene);
  const geyserId = scene.random.chance(0.3)
    ? scene.random.pick(GEYSERS)
    : undefined;
  phone.deletedMonths.delete(month);
  void phone.app.downloads.download(spanOfMonth(month), geyserId);
};

const deleteMonths: Deed = async (scene, phone) => {
  const {app} = phone;
  const isDownloading = app.downloads.status.getState().state !== 'idle';
  const queued = await app.queue.list();
  const {deleted} = await app.storage.deleteMonths([
    pastMonth(scene),
    pastMonth(scene),
  ]);
  assert.deepEqual(
    await app.queue.list(),
    queued,
    'Deleting months touched what the queue needs',
  );
  for (const month of isDownloading ? [] : deleted) {
    phone.deletedMonths.add(month);
  }
};

/** What a signed-in user may do next, with how likely it is. */
export const DEEDS: [weight: number, deed: Deed][] = [
  [10, log],
  [10, edit],
  [3, remove],
  [5, comment],
  [5, react],
  [1, sendFeedback],
  [2, download],
  [2, deleteMonths],
];
