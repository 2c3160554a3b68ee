// Runs the numbered acceptance checks in the browser: all of them, or those named.
const fs = require('node:fs');
const path = require('node:path');

const {ROOT, main, tool} = require('./run');
const {ensureBrowser, ensureRunnable} = require('./setUp');

const FOLDER = 'e2e/acceptance';

function filesOf(numbers) {
  const files = fs
    .readdirSync(path.join(ROOT, FOLDER))
    .filter(name => /^\d+-.*\.spec\.ts$/.test(name));
  const numberOf = name => Number.parseInt(name, 10);
  return numbers.flatMap(number => {
    const matches = files.filter(name => numberOf(name) === Number(number));
    if (matches.length === 0) {
      throw new Error(
        `There is no check "${number}". The checks are ${files.map(numberOf).join(', ')}.`,
      );
    }
    return matches.map(name => `${FOLDER}/${name}`);
  });
}

main(async () => {
  const numbers = process.argv.slice(2);
  const chosen = numbers.length > 0 ? filesOf(numbers) : [FOLDER];
  await ensureRunnable();
  ensureBrowser();
  tool('playwright', ['test', ...chosen]);
});
