import {
  codeNameSchema,
  type Crash,
  frameSchema,
  MAX_FRAMES,
} from '../../models/telemetry';

const MAX_LINE_LENGTH = 500;

// Hermes and V8 write "at name (place)" or "at place". Safari and Firefox write "name@place".
const FUNCTION_NAME = /^\s*at (?:async |new )?([\w$.<>]+) \(|^([\w$.<>]+)@/;
const SCRIPT_PLACE =
  /[\s/(@]([\w.-]+\.(?:[cm]?js|tsx?|bundle|jsbundle))(?:[/?]\S*)?:(\d+):(\d+)\)?$/;

function frameOf(line: string): string | null {
  const place = line.length <= MAX_LINE_LENGTH && SCRIPT_PLACE.exec(line);
  if (!place) {
    return null;
  }
  const name = FUNCTION_NAME.exec(line);
  const frame = `${name?.[1] ?? name?.[2] ?? '?'} ${place[1]}:${place[2]}:${place[3]}`;
  return frameSchema.safeParse(frame).data ?? null;
}

/** Where the code failed, and no more. A message can quote an entry, a position or a token. */
export function describeError(
  error: unknown,
): Pick<Crash, 'errorName' | 'frames'> {
  if (!(error instanceof Error)) {
    return {errorName: 'NonError', frames: []};
  }
  return {
    errorName: codeNameSchema.safeParse(error.name).data ?? 'Error',
    frames: (error.stack ?? '')
      .replace(`: ${error.message}`, '')
      .split('\n')
      .flatMap(line => frameOf(line) ?? [])
      .slice(0, MAX_FRAMES),
  };
}
