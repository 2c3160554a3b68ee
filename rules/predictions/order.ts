/** A sorted copy. A typed array sorts natively, without a call to a comparer for each pair. */
export const ascending = (values: readonly number[]): Float64Array =>
  new Float64Array(values).sort();

/** The value at this fraction of a sorted list. It is always one of the values, never a blend. */
export const valueAt = (sorted: Float64Array, fraction: number): number =>
  sorted[Math.floor((sorted.length - 1) * fraction)];

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));
