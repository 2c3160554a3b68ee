import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';

import {ZodError} from 'zod';

import {SCHEMA_VERSION} from '../database/migrations';
import {
  FORMAT_VERSION,
  type Header,
  headerSchema,
  type Page,
  pageSchema,
  signatureSchema,
  trailerSchema,
} from './format';

/** Far more than a page of the longest rows. A foreign file may have no line end at all. */
const MAX_LINE_LENGTH = 64_000_000;

async function* linesOf(path: string): AsyncGenerator<unknown> {
  // A failure anywhere in the pipeline comes out of its last stream.
  const text = pipeline(
    createReadStream(path),
    createGunzip(),
    () => {},
  ).setEncoding('utf8');
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const [first, ...others] = chunk.split('\n');
    unfinished += first;
    for (const next of others) {
      yield JSON.parse(unfinished);
      unfinished = next;
    }
    if (unfinished.length > MAX_LINE_LENGTH) {
      throw new SyntaxError('A line is too long.');
    }
  }
}

function headerOf(line: unknown): Header {
  const {version, schema} = signatureSchema.parse(line);
  if (version > FORMAT_VERSION || schema > SCHEMA_VERSION) {
    throw new Error(
      'This backup is from a newer release. Upgrade geyser to restore it.',
    );
  }
  return headerSchema.parse(line);
}

const isBadContent = (error: unknown): boolean =>
  error instanceof ZodError ||
  (error as Error).name === 'SyntaxError' ||
  String((error as NodeJS.ErrnoException).code).startsWith('Z_');

/** Hands each page to `onPage`. It throws unless the whole file is sound, so act on pages only in a transaction. */
export async function readBackup(
  path: string,
  onPage?: (page: Page) => Promise<void>,
): Promise<Header> {
  const damaged = `${path} is cut short or damaged. Nothing was changed.`;
  const foreign = `${path} is not a backup made by "geyser backup". Nothing was changed.`;
  let header: Header | undefined;
  let rowCount = 0;
  let isWhole = false;
  try {
    for await (const line of linesOf(path)) {
      const trailer = trailerSchema.safeParse(line).data;
      isWhole = trailer?.rowCount === rowCount;
      if (!header) {
        header = headerOf(line);
      } else if (!trailer) {
        const page = pageSchema.parse(line);
        rowCount += page.rows.length;
        await onPage?.(page);
      }
    }
  } catch (cause) {
    throw isBadContent(cause)
      ? new Error(header ? damaged : foreign, {cause})
      : cause;
  }
  if (!header || !isWhole) {
    throw new Error(header ? damaged : foreign);
  }
  return header;
}
