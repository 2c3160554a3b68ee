/** Reads the parts of a page from one snapshot, and hands each over before it reads the next. */
export type PartSource<Part> = (
  onPart: (part: Part) => unknown,
) => Promise<void>;

export async function allParts<Part>(
  source: PartSource<Part>,
): Promise<Part[]> {
  const parts: Part[] = [];
  await source(part => parts.push(part));
  return parts;
}
