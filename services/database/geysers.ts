import type {Geyser} from '../../models/geyser';
import {TEXT_LIST} from './columns';
import type {Sql} from './sql';

export function readGeysers(sql: Sql): Promise<Geyser[]> {
  return sql.list(
    `SELECT json_group_array(json_object(
      'id', id, 'name', name, 'area', area, 'lat', lat, 'lon', lon,
      'hasNpsPrediction', json(iif(has_nps_prediction, 'true', 'false')),
      'isActive', json(iif(is_active, 'true', 'false')),
      'updatedAt', updated_at * 1000) ORDER BY name COLLATE NOCASE)
    FROM geysers`,
  );
}

export function readGeyserIds(sql: Sql): Promise<string[]> {
  return sql.list('SELECT json_group_array(id) FROM geysers');
}

export async function storeGeysers(
  sql: Sql,
  geysers: readonly Geyser[],
): Promise<void> {
  await sql.run(
    `INSERT INTO geysers (id, name, area, lat, lon, has_nps_prediction, is_active, updated_at)
    SELECT value ->> 'id', value ->> 'name', value ->> 'area', value ->> 'lat', value ->> 'lon',
      value ->> 'hasNpsPrediction', value ->> 'isActive', (value ->> 'updatedAt') / 1000
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, area = excluded.area,
      lat = excluded.lat, lon = excluded.lon, has_nps_prediction = excluded.has_nps_prediction,
      is_active = excluded.is_active, updated_at = excluded.updated_at`,
    JSON.stringify(geysers),
  );
}

/** A geyser that the next sync has yet to describe goes by its id until then. */
export async function geyserKeysOf(
  sql: Sql,
  ids: readonly string[],
): Promise<number[]> {
  const list = JSON.stringify(ids);
  await sql.run(
    'INSERT OR IGNORE INTO geysers (id, name) SELECT value, value FROM json_each(?)',
    list,
  );
  const keys = new Map(
    await sql.list<[string, number]>(
      `SELECT json_group_array(json_array(id, key)) FROM geysers WHERE id IN ${TEXT_LIST}`,
      list,
    ),
  );
  return ids.map(id => keys.get(id) ?? 0);
}
