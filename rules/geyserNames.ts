const MAX_ID_LENGTH = 80;

const wordsOf = (name: string): string[] =>
  name
    .replace(/['`´‘’ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/&/g, ' and ')
    .match(/[a-z0-9]+/g) ?? [];

/** `Beehive's Indicator` becomes `beehives-indicator`. Empty when the name has no letter or digit. */
export const geyserIdOf = (name: string): string =>
  wordsOf(name).join('-').slice(0, MAX_ID_LENGTH);

/** The same for spellings of a name that differ only in case, spacing, accents or punctuation. */
export const nameKey = (name: string): string => wordsOf(name).join('');

/** Whether the name holds every word of the query, in any order. A blank query matches all names. */
export function matchesSearch(name: string, query: string): boolean {
  const key = nameKey(name);
  const words = wordsOf(query);
  return words.length > 0
    ? words.every(word => key.includes(word))
    : !/[^\s'‘’]/.test(query);
}
