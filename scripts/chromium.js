const fs = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** CHROMIUM_PATH, else an installed browser, else Playwright's own copy. Undefined when there is none. */
function findChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !fs.existsSync(chosen)) {
    throw new Error(`CHROMIUM_PATH is ${chosen}, which does not exist.`);
  }
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return [
    chosen,
    ...NAMES.flatMap(name => folders.map(folder => path.join(folder, name))),
    MAC_CHROME,
    require('@playwright/test').chromium.executablePath(),
  ].find(file => file && fs.existsSync(file));
}

/** The browser can reach loopback only: no other name or address resolves. */
const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});

module.exports = {findChromium, launchOptions};
