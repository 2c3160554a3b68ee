// npm runs this after an install in the checkout, and before it packs the project or installs it from git.
const fs = require('node:fs');

const {ROOT, main} = require('./run');
const {applyPatches, ensureBuilt, ensureInstalled} = require('./setUp');

const {npm_command: command, npm_config_local_prefix: project} = process.env;
const isForPackage =
  ['pack', 'publish'].includes(command) ||
  fs.realpathSync(project ?? ROOT) !== ROOT;

main(() => {
  if (isForPackage) {
    ensureInstalled();
    ensureBuilt('dist/web');
  } else if (fs.existsSync(`${ROOT}/node_modules/patch-package`)) {
    // The patches are for the phone app's libraries, which a production install leaves out.
    applyPatches();
  }
});
