// Installs the package as an operator would, from a tarball and from git, and runs the demo from each.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {allowScripts} = require('../package.json');
const {pack, serveDemo} = require('./packed');
const {PROGRESS, ROOT, main, npm} = require('./run');

async function checkInstall(source, folder) {
  fs.mkdirSync(folder);
  fs.writeFileSync(
    path.join(folder, 'package.json'),
    JSON.stringify({private: true, allowScripts}),
  );
  npm(['install', '--no-audit', '--no-fund', `--prefix=${folder}`, source], {
    ...PROGRESS,
    cwd: folder,
  });

  const installed = fs.readdirSync(path.join(folder, 'node_modules'));
  assert.deepEqual(
    installed.filter(name => /react|^@?expo/.test(name)),
    [],
  );

  const demo = await serveDemo(
    [path.join(folder, 'node_modules/.bin/geyser')],
    folder,
  );
  try {
    const get = async route => {
      const response = await fetch(new URL(route, demo.url));
      assert.equal(
        response.status,
        200,
        `GET ${route} answered ${response.status}`,
      );
      return response.text();
    };
    assert.ok(JSON.parse(await get('/sync')).geysers.length > 0);
    const [, bundle] = /src="(\/_expo\/[^"]+)"/.exec(await get('/'));
    await get(bundle);
  } finally {
    await demo.stop();
  }
  console.log(`ok  ${source} serves the API and the app`);
}

main(async () => {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'geyser-package-'));
  try {
    await checkInstall(pack(scratch), path.join(scratch, 'from-tarball'));
    await checkInstall(`git+file://${ROOT}`, path.join(scratch, 'from-git'));
  } finally {
    fs.rmSync(scratch, {recursive: true, force: true});
  }
});
