import type {Instant} from '../../models/time';
import type {Database} from './database';
import type {Sql} from './sql';

/** Geyser ids, in the order in which they were starred. */
export const readFavourites = (sql: Sql): Promise<string[]> =>
  sql.list(
    'SELECT json_group_array(geyser_id ORDER BY added_at, geyser_id) FROM favourites',
  );

export interface Favourites {
  list(): Promise<string[]>;
  set(geyserId: string, isFavourite: boolean): Promise<void>;
}

export function createFavourites(db: Database, now: () => Instant): Favourites {
  return {
    list: () => db.read(readFavourites),
    set: (geyserId, isFavourite) =>
      db.write(async tx => {
        await (isFavourite
          ? tx.run(
              'INSERT OR IGNORE INTO favourites VALUES (?, ?)',
              geyserId,
              now(),
            )
          : tx.run('DELETE FROM favourites WHERE geyser_id = ?', geyserId));
        tx.touch();
      }),
  };
}
