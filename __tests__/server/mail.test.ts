import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';

import {SMTPServer} from 'smtp-server';

import {folderMailer, type Mailer, smtpMailer} from '../../server/mail/mailer';
import {createTestServer, type TestServer} from '../support/server';
import {scratchFolders} from './folders';
import {refused} from './site';

const SENDER = 'Geysers <geysers@example.com>';
const form = {
  fullName: 'Visit spam.example.com',
  email: 'observer@example.com',
  password: 'steam and spray',
};
const newFolder = scratchFolders();

let server: TestServer;
const open = async (mailer: Mailer) =>
  (server = await createTestServer({mailer}));
const post = (route: string, body: object) =>
  server.request('POST', `/auth/${route}`, {body});
afterEach(() => server.close());

async function expectWorkingCodeIn(message: string) {
  expect(message).toContain(`To: ${form.email}`);
  expect(message).toContain('Content-Transfer-Encoding: 7bit');
  expect(message).not.toContain('spam');
  const code = message.match(/^ +(\d{8})\r$/m)![1];
  expect((await post('verify', {...form, code})).status).toBe(200);
}

test('without SMTP, each message is a readable .eml file', async () => {
  const folder = join(newFolder(), 'mail');
  await open(folderMailer(folder, SENDER));
  await post('signup', form);
  const files = readdirSync(folder);
  expect(files).toEqual([expect.stringMatching(/\.eml$/)]);
  await expectWorkingCodeIn(readFileSync(join(folder, files[0]), 'utf8'));
});

describe('through a local SMTP server', () => {
  const received: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, done) =>
      password === 'p@ss'
        ? done(null, {user: username})
        : done(new Error(`Wrong password ${password}`)),
    async onData(stream, _session, done) {
      received.push(await text(stream));
      done();
    },
  });
  const mailerWith = (password: string) =>
    smtpMailer(
      `smtp://site:${password}@127.0.0.1:${smtp.server.address().port}`,
      SENDER,
    );
  beforeAll(
    () => new Promise<void>(resolve => smtp.listen(0, '127.0.0.1', resolve)),
  );
  afterAll(() => new Promise(resolve => smtp.close(resolve)));

  test('the code arrives', async () => {
    await open(mailerWith('p%40ss'));
    await post('signup', form);
    expect(received).toEqual([expect.stringContaining(`From: ${SENDER}`)]);
    await expectWorkingCodeIn(received[0]);
  });

  test('a failure is told to the user, and logged without secrets', async () => {
    await open(mailerWith('mistyped'));
    expect(await post('signup', form)).toMatchObject(
      refused(503, 'mail_failed'),
    );
    expect(server.logged).toEqual([expect.stringContaining('EAUTH 535')]);
    expect(server.logged[0]).not.toMatch(/mistyped|@/);
  });
});

test('asking for a reset does not wait for mail, whose slowness would reveal the account', async () => {
  const send = jest.fn(() => new Promise<void>(() => {}));
  await open({send});
  await server.createAccount({email: form.email});
  expect((await post('forgot', form)).status).toBe(200);
  expect(send).toHaveBeenCalledTimes(1);
});
