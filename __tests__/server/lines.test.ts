import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {get} from 'node:http';
import {createInterface} from 'node:readline';

import compress from '@fastify/compress';
import axios from 'axios';
import fastify, {type FastifyInstance} from 'fastify';

import type {Backend} from '../../server/backend';
import {COMPRESSION} from '../../server/http/compression';
import {answerInLines} from '../../server/http/lines';
import type {PartSource} from '../../server/reading/parts';

let app: FastifyInstance;
let logged: string[];
afterEach(() => app.close());

async function serve(source: PartSource<{text: string}>) {
  logged = [];
  const backend = {log: line => void logged.push(line)} as Backend;
  app = fastify({forceCloseConnections: true});
  await app.register(compress, COMPRESSION);
  app.get('/', (_, reply) =>
    answerInLines(backend, reply, source, ({text}) => text),
  );
  return app.listen({port: 0, host: '127.0.0.1'});
}

function createGate() {
  let open!: () => void;
  const opened = new Promise<void>(resolve => (open = resolve));
  return {open, opened};
}

test.each(['gzip', 'br'])(
  'with %s, a line can be read before the next is made',
  async encoding => {
    const gate = createGate();
    const url = await serve(async onPart => {
      await onPart({text: 'the first line'});
      await gate.opened;
      await onPart({text: 'the second line'});
    });
    const {data, request} = await axios.get(url, {
      responseType: 'stream',
      headers: {'accept-encoding': encoding},
    });
    const lines = [];
    for await (const line of createInterface(data)) {
      lines.push(line);
      gate.open();
    }
    expect(lines).toEqual(['the first line', 'the second line']);
    expect(request.res.rawHeaders).toContain(encoding);
  },
);

test.each(['pause', 'destroy'] as const)(
  'reading ends although the client does %s',
  async action => {
    const gate = createGate();
    let sent = 0;
    const url = await serve(async onPart => {
      for (; sent < 16; sent++) {
        await onPart({text: randomBytes(1_000_000).toString('base64')});
      }
      gate.open();
    });
    const [response] = await once(get(url), 'response');
    response[action]();
    await gate.opened;
    response.destroy();
    expect({sent, logged}).toEqual({sent: 16, logged: []});
  },
);

test('a fault before the first line is an ordinary error', async () => {
  const url = await serve(() => Promise.reject(new Error('No database')));
  await expect(axios.get(url)).rejects.toMatchObject({status: 500});
});

test('a later fault is logged, and cuts the connection', async () => {
  const url = await serve(async onPart => {
    await onPart({text: 'the first line'});
    throw new Error('No database');
  });
  await expect(axios.get(url)).rejects.toMatchObject({code: 'ECONNRESET'});
  expect(logged).toEqual([expect.stringMatching(/^GET \/ failed.*database/)]);
});
