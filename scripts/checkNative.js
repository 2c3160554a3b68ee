// What can be checked of the phone apps without Xcode or the Android SDK.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {dependencies, devDependencies} = require('../package.json');
const {CAPTURE, ROOT, main, run, tool} = require('./run');
const {ensureInstalled} = require('./setUp');

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const HAS_HERMES_COMPILER =
  process.platform !== 'linux' || process.arch === 'x64';

const inPackage = (name, ...rest) =>
  path.join(ROOT, 'node_modules', name, ...rest);
const filesUnder = folder =>
  fs
    .readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
const read = file => fs.readFileSync(file, 'utf8');

function checkBundles(scratch) {
  const output = path.join(scratch, 'bundles');
  const platforms = PLATFORMS.flatMap(platform => ['--platform', platform]);
  const format = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  tool(
    'expo',
    ['export', ...platforms, ...format, '--output-dir', output],
    CAPTURE,
  );
  const {fileMetadata} = JSON.parse(read(path.join(output, 'metadata.json')));
  for (const platform of PLATFORMS) {
    const bundle = fs.readFileSync(
      path.join(output, fileMetadata[platform].bundle),
    );
    const isBytecode = bundle.toString('hex', 0, 8) === HERMES_MAGIC;
    assert.equal(
      isBytecode,
      HAS_HERMES_COMPILER,
      `The ${platform} bundle is not Hermes bytecode.`,
    );
    const kind = isBytecode
      ? 'Hermes bytecode'
      : 'JavaScript (bytecode skipped: Hermes has no compiler for Linux on Arm)';
    console.log(
      `ok  ${platform} bundle: ${(bundle.length / 1e6).toFixed(1)} MB of ${kind}`,
    );
  }
}

function checkAutolinking(platform) {
  const ask = (command, name) =>
    JSON.parse(
      tool(
        'expo-modules-autolinking',
        [command, '--platform', name, '--json'],
        CAPTURE,
      ),
    );
  const config = ask('react-native-config', platform);
  assert.ok(
    config.project[platform],
    `Autolinking finds no ${platform} project.`,
  );
  const linked = new Set([
    ...Object.keys(config.dependencies),
    ...ask('resolve', platform === 'ios' ? 'apple' : platform).modules.map(
      module => module.packageName,
    ),
  ]);
  const native = Object.keys({...dependencies, ...devDependencies}).filter(
    name => fs.existsSync(inPackage(name, 'android/src/main')),
  );
  const missing = native.filter(name => !linked.has(name));
  assert.deepEqual(
    missing,
    [],
    `Not linked on ${platform}: ${missing.join(', ')}`,
  );
  console.log(
    `ok  ${platform} autolinking: all ${native.length} native libraries`,
  );
  return Object.values(config.dependencies).map(library => library.root);
}

/** iOS looks these classes up by name at launch, so a wrong entry crashes the app and not the build. */
function checkModuleProviders(libraries) {
  for (const root of libraries) {
    const {name, codegenConfig} = JSON.parse(
      read(path.join(root, 'package.json')),
    );
    const providers = Object.values(codegenConfig?.ios?.modulesProvider ?? {});
    if (providers.length === 0) {
      continue;
    }
    const sources = filesUnder(root)
      .filter(file => file.endsWith('.mm'))
      .map(read);
    for (const provider of providers) {
      assert.ok(
        sources.some(
          source =>
            source.includes(`@implementation ${provider}`) &&
            source.includes('getTurboModule'),
        ),
        `${name} declares the module provider ${provider}, and does not have it. Is its patch applied?`,
      );
    }
  }
  console.log('ok  ios module providers exist');
}

function checkCodegen(platform, scratch) {
  const output = path.join(scratch, `codegen-${platform}`);
  run(
    process.execPath,
    [
      inPackage('react-native', 'scripts/generate-codegen-artifacts.js'),
      '--path',
      ROOT,
      '--targetPlatform',
      platform,
      '--outputPath',
      output,
    ],
    CAPTURE,
  );
  const headers = filesUnder(output).filter(file => file.endsWith('.h'));
  assert.ok(headers.length > 0, `Codegen wrote nothing for ${platform}.`);
  console.log(`ok  ${platform} codegen: ${headers.length} headers`);
}

main(() => {
  ensureInstalled();
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'geyser-native-'));
  try {
    checkModuleProviders(checkAutolinking('ios'));
    checkAutolinking('android');
    PLATFORMS.forEach(platform => checkCodegen(platform, scratch));
    checkBundles(scratch);
  } finally {
    fs.rmSync(scratch, {recursive: true, force: true});
  }
});
