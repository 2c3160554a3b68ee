import {tell} from './terminal';

const WIDTH = 30;
const CLEAR_LINE = '\r\x1b[K';
const TERMINAL_EVERY_MS = 100;
const LOG_EVERY_MS = 3000;

export interface ProgressBar {
  show(fraction: number): void;
  /** Takes the bar off the terminal, for a message or for good. */
  clear(): void;
}

/** Redraws one line on a terminal, and writes a line now and then to a log. Quick work shows nothing. */
export function createProgressBar(label: string): ProgressBar {
  const {isTTY} = process.stderr;
  let shownAt = performance.now();
  return {
    show(fraction) {
      if (
        performance.now() - shownAt <
        (isTTY ? TERMINAL_EVERY_MS : LOG_EVERY_MS)
      ) {
        return;
      }
      shownAt = performance.now();
      const bar = '#'.repeat(Math.min(fraction, 1) * WIDTH).padEnd(WIDTH, '-');
      const line = `${label} [${bar}] ${Math.floor(fraction * 100)}%`;
      if (isTTY) {
        process.stderr.write(CLEAR_LINE + line);
      } else {
        tell(line);
      }
    },
    clear() {
      if (isTTY) {
        process.stderr.write(CLEAR_LINE);
      }
    },
  };
}
