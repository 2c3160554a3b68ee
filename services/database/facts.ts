import type {User} from '../../models/account';
import type {Site} from '../../models/pages';
import type {Instant, ParkMonth, Span} from '../../models/time';
import {withoutSpan} from '../../rules/spans';
import type {Sql} from './sql';

export interface SyncPosition {
  epoch: string;
  /** Every change up to here is in the mirror. */
  cursor: Instant;
  /** The newest `asOf` among the answers applied. */
  asOf: Instant;
  /** False until `/sync` has sent all geysers in this epoch. */
  hasCatalogue: boolean;
}

/** Single values that must commit together with rows. */
interface Facts {
  position: SyncPosition;
  /** The end of the last complete pull, by each clock. */
  lastSync: {phoneTime: Instant; serverTime: Instant};
  site: Site;
  user: User;
  /** Everyone who has signed in on this phone. */
  accounts: Pick<User, 'id' | 'email'>[];
  /** The user whose earlier reactions have been fetched since they signed in. */
  reactionsLoadedFor: string;
  /** Held time whose rows date from before a server restore. */
  staleSpans: Span[];
  /** Deleted time whose rows are still to be removed. */
  purgeSpans: Span[];
  downloadedAt: Record<ParkMonth, Instant>;
  [local: `local:${string}`]: unknown;
}

export async function readFact<Name extends keyof Facts>(
  sql: Sql,
  name: Name,
): Promise<Facts[Name] | null> {
  const json = await sql.value<string>(
    'SELECT value FROM facts WHERE name = ?',
    name,
  );
  return JSON.parse(json ?? 'null');
}

export async function writeFact<Name extends keyof Facts>(
  sql: Sql,
  name: Name,
  value: Facts[Name] | null,
): Promise<void> {
  await (value === null
    ? sql.run('DELETE FROM facts WHERE name = ?', name)
    : sql.run('REPLACE INTO facts VALUES (?, ?)', name, JSON.stringify(value)));
}

export async function readAccountIds(sql: Sql): Promise<string[]> {
  return ((await readFact(sql, 'accounts')) ?? []).map(({id}) => id);
}

/** When the held time was last up to date. After a first download that was cut, only the cursor tells. */
export async function readUpToDateAt(
  sql: Sql,
): Promise<Facts['lastSync'] | null> {
  const lastSync = await readFact(sql, 'lastSync');
  if (lastSync) {
    return lastSync;
  }
  const position = await readFact(sql, 'position');
  return position && {phoneTime: position.cursor, serverTime: position.cursor};
}

export async function cutFromFact(
  sql: Sql,
  name: 'staleSpans' | 'purgeSpans',
  cut: Span,
): Promise<void> {
  const spans = await readFact(sql, name);
  if (spans?.length) {
    await writeFact(sql, name, withoutSpan(spans, cut));
  }
}
