// Runs every check, also after one has failed, and fails if any did.
const {main, tool} = require('./run');
const {ensureBrowser, ensureBuilt, ensureInstalled} = require('./setUp');

const STEPS = {
  Format: () => tool('prettier', ['--check', '.']),
  Lint: () => tool('eslint', ['--max-warnings', '0', '.']),
  Types: () => tool('tsc', []),
  Build: () => ensureBuilt(),
  'Unit, server and screen tests': () => tool('jest', ['--ci']),
  'Browser tests': () => {
    ensureBrowser();
    tool('playwright', ['test', '--forbid-only']);
  },
};

main(() => {
  ensureInstalled();
  const failed = [];
  for (const [name, step] of Object.entries(STEPS)) {
    console.log(`\n== ${name}`);
    try {
      step();
    } catch (error) {
      console.error(error.message);
      failed.push(name);
    }
  }
  if (failed.length > 0) {
    throw new Error(`Failed: ${failed.join('; ')}`);
  }
});
