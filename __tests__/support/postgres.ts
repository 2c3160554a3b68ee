import {execFileSync} from 'node:child_process';
import {chmodSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {Client} from 'pg';

const DEBIAN_ROOT = '/usr/lib/postgresql';

const binFolder = [
  ...(existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT) : []).map(version =>
    join(DEBIAN_ROOT, version, 'bin'),
  ),
  ...(process.env.PATH ?? '').split(':'),
].find(folder => existsSync(join(folder, 'initdb')));

/** PostgreSQL refuses to run as root. */
function run(program: string, args: string[]): void {
  if (!binFolder) {
    throw new Error('PostgreSQL is not installed, and CI must test on it.');
  }
  const command = [join(binFolder, program), ...args];
  const [file, ...rest] =
    process.getuid?.() === 0
      ? ['runuser', '-u', 'postgres', '--', ...command]
      : command;
  execFileSync(file, rest, {cwd: tmpdir(), stdio: 'pipe'});
}

async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const {port} = server.address() as AddressInfo;
  await new Promise(resolve => server.close(resolve));
  return port;
}

/** A throw-away server on loopback. */
async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'geyser-postgres-'));
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  run('initdb', [
    '-D',
    data,
    '-U',
    'geyser',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '-N',
  ]);
  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=off`;
  const log = join(folder, 'log');
  run('pg_ctl', ['start', '-w', '-D', data, '-l', log, '-o', settings]);

  const urlOf = (name: string) => `postgres://geyser@127.0.0.1:${port}/${name}`;
  let count = 0;
  return {
    async newDatabaseUrl(): Promise<string> {
      const name = `site_${++count}`;
      const client = new Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return urlOf(name);
    },
    stop() {
      run('pg_ctl', ['stop', '-w', '-D', data, '-m', 'immediate']);
      rmSync(folder, {recursive: true});
    },
  };
}

/** A `describe` with a PostgreSQL of its own. Only outside CI may it be skipped for want of one. */
export function describeOnPostgres(
  name: string,
  body: (newDatabaseUrl: () => Promise<string>) => void,
): void {
  if (!binFolder && !process.env.CI) {
    process.stderr.write(`Skipped "${name}": PostgreSQL is not installed.\n`);
    test.skip(name, () => {});
    return;
  }
  describe(name, () => {
    let postgres: Awaited<ReturnType<typeof startPostgres>> | undefined;
    beforeAll(async () => {
      postgres = await startPostgres();
    });
    body(() => postgres!.newDatabaseUrl());
    // Declared last, so that it runs after the body's own clean-up.
    afterAll(() => postgres?.stop());
  });
}
