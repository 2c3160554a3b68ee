import {randomUUID} from 'node:crypto';

import type {Site} from '../../models/pages';
import {STARTER_CATALOGUE} from '../../models/starterCatalogue';
import type {Instant} from '../../models/time';
import {beginCommit} from './commit';
import {saveGeysers} from './geysers';
import type {Db} from './tables';

export async function seedIfNew(db: Db, now: Instant): Promise<void> {
  if (await db.selectFrom('site').select('id').executeTakeFirst()) {
    return;
  }
  await db
    .insertInto('site')
    .values({id: 1, stamp: 0, epoch: randomUUID(), isDemo: 0})
    .execute();
  await saveGeysers(await beginCommit(db, now), STARTER_CATALOGUE);
}

/** Makes phones rebuild their mirror. */
export async function renewEpoch(db: Db): Promise<void> {
  await db.updateTable('site').set({epoch: randomUUID()}).execute();
}

export async function markAsDemo(db: Db): Promise<void> {
  await db.updateTable('site').set({isDemo: 1}).execute();
}

export async function addCredit(db: Db, text: string): Promise<void> {
  await db
    .insertInto('credits')
    .values({text})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function readSite(db: Db): Promise<Site> {
  const rows = await db
    .selectFrom('site')
    .leftJoin('credits', join => join.onTrue())
    .select(['isDemo', 'text'])
    .orderBy('text')
    .execute();
  return {
    demo: rows[0].isDemo === 1,
    credits: rows.flatMap(row => row.text ?? []),
  };
}
