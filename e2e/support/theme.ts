import {darkTheme, lightTheme} from '../../stylesheets/theme';
import {type Device, expect} from '.';

const rgb = (hex: string) =>
  `rgb(${hex
    .match(/\w\w/g)!
    .map(pair => parseInt(pair, 16))
    .join(', ')})`;

/** Judged by the colour that is painted behind the middle of the screen's left edge. */
export async function expectTheme({page}: Device, theme: 'light' | 'dark') {
  const painted = () =>
    page.evaluate(() =>
      document
        .elementsFromPoint(2, window.innerHeight / 2)
        .map(element => getComputedStyle(element).backgroundColor)
        .find(colour => colour.startsWith('rgb(')),
    );
  await expect
    .poll(painted)
    .toBe(rgb((theme === 'dark' ? darkTheme : lightTheme).colors.page));
}
