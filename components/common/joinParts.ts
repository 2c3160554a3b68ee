type Part = string | 0 | false | null | undefined;

/** One line of details, from the parts that are there. */
export const joinParts = (...parts: Part[]): string =>
  parts.filter(Boolean).join(' · ');
