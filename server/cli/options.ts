import {InvalidArgumentError, Option} from 'commander';

/** A parser for an option that takes a whole number. */
export const wholeNumber =
  (least: number, most: number) =>
  (text: string): number => {
    if (!/^\d+$/.test(text) || Number(text) < least || Number(text) > most) {
      throw new InvalidArgumentError(
        `Use a whole number from ${least} to ${most}.`,
      );
    }
    return Number(text);
  };

export const limitOption = (): Option =>
  new Option('--limit <n>', 'how many of the latest to show')
    .argParser(wholeNumber(1, 1_000_000))
    .default(50);
