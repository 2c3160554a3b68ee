const ROUGHLY = /^(?:[~≈@]+|about|around|app(?:ro)?x(?:imately|\.)?|ca?\.?)\s*/;
const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const part = (unit: string): string =>
  String.raw`(?:${NUMBER}\s*(?:${unit})\.?[\s,]*(?:and\s+(?=\d))?)?`;
const WITH_UNITS = new RegExp(
  `^${part('h|hrs?|hours?')}${part('m|mns?|mins?|minutes?')}${part('s|secs?|seconds?')}$`,
);
const ON_A_CLOCK = /^(?:(\d{1,2}):(?=[0-5]\d:))?(\d{1,3}):([0-5]\d)$/;
const FRACTIONS: Record<string, string> = {'¼': '.25', '½': '.5', '¾': '.75'};
const MAX_LENGTH = 60;

/** In seconds. Undefined for a bound (`>4m`) or anything unclear (`2-3m`, `4`), which is never guessed. */
export function parseDuration(typed: string): number | undefined {
  if (!typed || typed.length > MAX_LENGTH) {
    return undefined;
  }
  const text = typed
    .replace(/ ?([¼½¾])/, (_, sign: string) => FRACTIONS[sign])
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(ROUGHLY, '')
    .replace(/(\d),(\d{1,2})(?!\d)/, '$1.$2')
    // Two digits straight after a unit are the next unit down, as in 4m41 and 1h30.
    .replace(/\dm[0-5]\d$/, '$&s')
    .replace(/\dh[0-5]\d$/, '$&m');
  const match = ON_A_CLOCK.exec(text) ?? WITH_UNITS.exec(text);
  if (!text || !match) {
    return undefined;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Math.round(
    Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds),
  );
}
