import {nameKey} from '../../rules/geyserNames';
import {hasControl, isLongerThan} from '../../rules/validation';
import {RowProblem} from './rows';

const SHOWN_LENGTH = 60;

/** A value for a message: shortened, and with no control character left to reach the terminal. */
export const quoted = (text: string): string =>
  JSON.stringify(
    text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text,
  ).replace(/\p{Cc}/gu, '?');

export function needed(text: string | undefined, what: string): string {
  if (!text) {
    throw new RowProblem(`The ${what} is missing.`);
  }
  return text;
}

/** Takes a decimal point or comma. Undefined for anything else, and for `1,200`, which has two readings. */
export function numberIn(text: string): number | undefined {
  const plain = text.normalize('NFKC').replace('−', '-');
  const isNumber = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i.test(
    plain,
  );
  return isNumber && !/^\d,\d{3}$/.test(plain)
    ? Number(plain.replace(',', '.'))
    : undefined;
}

export function readNumber(text: string | undefined, what: string): number {
  const typed = needed(text, what);
  const value = numberIn(typed);
  if (value === undefined) {
    throw new RowProblem(`The ${what} ${quoted(typed)} is not a plain number.`);
  }
  return value;
}

export function readFlag(text: string | undefined, what: string): boolean {
  if (!text || /^(false|no?)$/i.test(text) || numberIn(text) === 0) {
    return false;
  }
  if (/^(true|y(es)?|x)$/i.test(text) || numberIn(text) === 1) {
    return true;
  }
  throw new RowProblem(`The flag ${what} is ${quoted(text)}. Use 1 or 0.`);
}

export function readChoice<Choice extends string>(
  text: string,
  choices: readonly Choice[],
  what: string,
): Choice {
  const choice = choices.find(each => nameKey(each) === nameKey(text));
  if (!choice) {
    throw new RowProblem(
      `The ${what} ${quoted(text)} is not one of ${choices.join(', ')}.`,
    );
  }
  return choice;
}

const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** A leading apostrophe keeps a spreadsheet from running text as a formula. */
export const guardFormula = (text: string): string =>
  FORMULA_START.test(text) ? `'${text}` : text;

export const unguardFormula = (text: string): string =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;

const MAX_NAME_LENGTH = 200;

/** The name of a geyser, an area or an observer, on one line. */
export function readName(text: string, what: string): string {
  const name = unguardFormula(text).replace(/\s+/g, ' ');
  if (hasControl(name) || isLongerThan(name, MAX_NAME_LENGTH)) {
    throw new RowProblem(
      `The ${what} ${quoted(text)} has a control character, or is over ${MAX_NAME_LENGTH} characters long.`,
    );
  }
  return name;
}

export const readGeyserName = (text: string | undefined): string =>
  readName(needed(text, "geyser's name"), "geyser's name");
