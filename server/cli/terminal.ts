import type {Instant} from '../../models/time';
import {parkClockOf, parkDayOf} from '../../rules/parkTime';

/** Controls could drive the terminal, and direction marks could reorder what it shows. */
const UNSAFE = /[^\P{Cc}\n\t]|[\u202a-\u202e\u2066-\u2069]/gu;

/** Spells out the characters that a terminal would obey. Line feeds and tabs stay. */
const printable = (text: string): string =>
  text
    .replaceAll('\r\n', '\n')
    .replace(
      UNSAFE,
      character =>
        `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );

/** Sets users' text off from ours, so that its lines cannot pass for the command's own. */
export const quoted = (text: string): string =>
  `  | ${printable(text).replaceAll('\n', '\n  | ')}`;

/** A line of results, on standard output. */
export function print(line: string): void {
  process.stdout.write(`${printable(line)}\n`);
}

/** A line of progress or an error, on standard error. */
export function tell(line: string): void {
  process.stderr.write(`${printable(line)}\n`);
}

export const parkMoment = (instant: Instant): string =>
  `${parkDayOf(instant)} ${parkClockOf(instant)}`;
