// Builds the browser app into WEB_DIR (dist/web by default).
const fs = require('node:fs');
const path = require('node:path');
const {gzipSync} = require('node:zlib');

const {lock} = require('proper-lockfile');
const {generateSW} = require('workbox-build');

const {PROGRESS, ROOT, main, tool} = require('./run');

const BARLOW = path.dirname(
  require.resolve('@expo-google-fonts/barlow/package.json'),
);
const FONTS = {
  'Barlow-Regular.ttf': '400Regular/Barlow_400Regular.ttf',
  'Barlow-SemiBold.ttf': '600SemiBold/Barlow_600SemiBold.ttf',
  'Barlow-Bold.ttf': '700Bold/Barlow_700Bold.ttf',
  'OFL.txt': 'LICENSE_FONT',
};
const STAGE = path.join(ROOT, '.expo/web-stage');

async function addOfflineCopy() {
  const {warnings} = await generateSW({
    globDirectory: STAGE,
    globPatterns: ['**/*'],
    // This replaces the default, node_modules, which is in the path of the libraries' assets.
    globIgnores: ['demo-stream/**'],
    swDest: path.join(STAGE, 'sw.js'),
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    // These can come from the browser's cache, so a first visit downloads them once.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    ignoreURLParametersMatching: [/./],
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) {
    throw new Error(`The offline copy is incomplete: ${warnings.join(' ')}`);
  }
}

/** The server sends these as they are, instead of compressing megabytes for each visitor. */
function addCompressedCopies() {
  for (const name of fs.readdirSync(STAGE, {recursive: true})) {
    const file = path.join(STAGE, name);
    if (/^_expo.*\.js$|\.(ttf|wasm)$/.test(name)) {
      fs.writeFileSync(
        `${file}.gz`,
        gzipSync(fs.readFileSync(file), {level: 9}),
      );
    }
  }
}

function replaceBuild(target) {
  const holdsOtherFiles =
    fs.existsSync(target) &&
    fs.readdirSync(target).length > 0 &&
    !fs.existsSync(path.join(target, '_expo'));
  if (holdsOtherFiles) {
    throw new Error(
      `${target} holds something other than a build. Set WEB_DIR to an empty folder.`,
    );
  }
  fs.rmSync(target, {recursive: true, force: true});
  fs.cpSync(STAGE, target, {recursive: true});
}

main(async () => {
  const target = path.resolve(ROOT, process.env.WEB_DIR || 'dist/web');
  fs.mkdirSync(path.dirname(STAGE), {recursive: true});
  // Builds share the stage and Metro's cache, so they take turns.
  const unlock = await lock(STAGE, {
    realpath: false,
    stale: 300_000,
    retries: {forever: true, minTimeout: 500, maxTimeout: 500},
  });
  try {
    tool(
      'expo',
      ['export', '--platform', 'web', '--output-dir', STAGE],
      PROGRESS,
    );
    fs.rmSync(path.join(STAGE, 'metadata.json'));
    for (const [name, source] of Object.entries(FONTS)) {
      fs.cpSync(path.join(BARLOW, source), path.join(STAGE, 'fonts', name));
    }
    await addOfflineCopy();
    addCompressedCopies();
    replaceBuild(target);
  } finally {
    await unlock();
  }
  console.error(`Built the browser app in ${target}`);
});
