import {uuidToHex} from '../../models/packedEntries';
import {type Instant, SECOND, type Span} from '../../models/time';

/** Rounded up, so that a bound between two seconds selects the same rows as the instant would. */
export const toSeconds = (instant: Instant): number =>
  Math.ceil(instant / SECOND);

export const secondsOf = (span: Span): [from: number, to: number] => [
  toSeconds(span.from),
  toSeconds(span.to),
];

/** The parameter for `ID_LIST`. */
export const idList = (ids: readonly string[]): string =>
  JSON.stringify(ids.map(uuidToHex));

export const ID_LIST = '(SELECT unhex(value) FROM json_each(?))';
export const TEXT_LIST = '(SELECT value FROM json_each(?))';

/** Ends a list's query. No row at all takes expo-sqlite one trip to its thread, and an empty list three. */
export const IF_ANY = 'HAVING count(*) > 0';
