// Runs every check, also after one has failed, and fails if any did.
const {main, tool} = require('./run');
const {
  ensureAddons,
  ensureBrowser,
  ensureBuilt,
  ensureInstalled,
} = require('./setUp');

const stepsWith = addons => ({
  Format: () => tool('prettier', ['--check', '.']),
  Lint: () => tool('eslint', ['--max-warnings', '0', '.']),
  Types: () => tool('tsc', []),
  Build: () => ensureBuilt(),
  'Unit, server and screen tests': async () => {
    await addons;
    tool('jest', ['--ci']);
  },
  'Browser tests': () => {
    ensureBrowser();
    tool('playwright', ['test', '--forbid-only']);
  },
});

main(async () => {
  ensureInstalled();
  const addons = ensureAddons();
  // A failure is reported by the step that waits for it.
  addons.catch(() => {});
  const failed = [];
  for (const [name, step] of Object.entries(stepsWith(addons))) {
    console.log(`\n== ${name}`);
    try {
      await step();
    } catch (error) {
      console.error(error.message);
      failed.push(name);
    }
  }
  if (failed.length > 0) {
    throw new Error(`Failed: ${failed.join('; ')}`);
  }
});
