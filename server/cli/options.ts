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

export const dateOrderOption = (): Option =>
  new Option(
    '--date-order <order>',
    'how to read dates such as 06/01/2023',
  ).choices(['mdy', 'dmy']);

export const encodingOption = (): Option =>
  new Option('--encoding <name>', 'such as windows-1252 or utf-16le').default(
    'utf-8',
  );
