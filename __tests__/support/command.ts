import {spawn} from 'node:child_process';
import {join} from 'node:path';

const ROOT = join(__dirname, '../..');

/** The `geyser` command as a process of its own, with none of the caller's settings. */
export function spawnGeyser(args: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/cli/main.ts', ...args],
    {cwd: ROOT, env: {PATH: process.env.PATH, ...env} as NodeJS.ProcessEnv},
  );
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', text => (output.stdout += text));
  child.stderr.on('data', text => (output.stderr += text));
  const ended = new Promise<{code: number | null} & typeof output>(resolve =>
    child.on('close', code => resolve({code, ...output})),
  );
  return {child, output, ended};
}

/** `geyser serve` on a free loopback port. */
export async function spawnServer(args: string[], env?: NodeJS.ProcessEnv) {
  const {child, output, ended} = spawnGeyser(
    ['serve', '--port', '0', ...args],
    env,
  );
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = output.stdout.match(/(http:\S+)\n/)?.[1];
      if (address) {
        resolve(address);
      }
    });
    void ended.then(({stderr}) => reject(new Error(stderr)));
  });
  return {
    url,
    output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
