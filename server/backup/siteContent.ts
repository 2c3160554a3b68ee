import {type Db, TABLE_NAMES} from '../database/tables';

/** Whether the database holds anything that a new one does not. */
export async function holdsData(db: Db): Promise<boolean> {
  const filledLater = TABLE_NAMES.filter(
    table => !['site', 'geysers', 'attempts'].includes(table),
  );
  for (const table of filledLater) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      return true;
    }
  }
  const imported = await db
    .selectFrom('geysers')
    .select('id')
    .where('updatedAt', '>', 0)
    .limit(1)
    .execute();
  return imported.length > 0;
}
