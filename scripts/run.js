// Shared by the scripts. It needs no package, because some of them run before the install.
const {spawnSync} = require('node:child_process');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '..');

const env = {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'};

/** Options for `run`: return the output, or show it as progress on standard error. */
const CAPTURE = {stdio: ['ignore', 'pipe', 'inherit']};
const PROGRESS = {stdio: ['ignore', 2, 2]};

/** Runs a program in the checkout, and throws if it fails. */
function run(program, args, options = {}) {
  const {status, signal, error, stdout} = spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    ...options,
    env: {...env, ...options.env},
  });
  if (error || status !== 0) {
    const cause = error?.message ?? signal ?? `exit code ${status}`;
    const command = [program, ...args].join(' ');
    throw new Error(`${stdout ?? ''}${command} failed: ${cause}`);
  }
  return stdout;
}

/** Runs a package's command, for example `tool('expo', ['export'])`. */
const tool = (name, args, options) =>
  run(
    process.execPath,
    [path.join(ROOT, 'node_modules/.bin', name), ...args],
    options,
  );

const npm = (args, options) => run('npm', args, options);

/** Runs a script's body, and turns a failure into one line and a non-zero exit. */
async function main(body) {
  try {
    await body();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}

module.exports = {CAPTURE, PROGRESS, ROOT, main, npm, run, tool};
