// Shared by the package's quick test and its full check.
const {spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const path = require('node:path');

const {npm} = require('./run');

/** Runs `npm pack`, and returns the tarball's path. */
function pack(folder) {
  npm(['pack', '--loglevel=warn', `--pack-destination=${folder}`], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return path.join(
    folder,
    fs.readdirSync(folder).find(name => name.endsWith('.tgz')),
  );
}

/** Starts `geyser serve --demo` on a free port, with none of this shell's settings. */
async function serveDemo([program, ...args], cwd) {
  const child = spawn(program, [...args, 'serve', '--demo', '--port', '0'], {
    cwd,
    env: {PATH: process.env.PATH},
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    let output = '';
    const listen = text => {
      output += text;
      const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(output);
      if (address) {
        resolve(address[0]);
      }
    };
    child.stdout.on('data', listen);
    child.stderr.on('data', listen);
    exited.then(
      () => reject(new Error(`The server stopped:\n${output}`)),
      reject,
    );
  });
  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}

module.exports = {pack, serveDemo};
