import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {errorAnswerSchema} from '../../../models/problem';
import {toIso} from '../../../models/time';
import {eruption, NOW, type Site} from '../site';

const time = toIso(NOW);
const BUILD = {platform: 'web', appVersion: '1.0.0'};
const ACCOUNT = {
  email: 'b@example.com',
  password: 'steam and spray',
  code: '12345678',
  fullName: 'Observer B',
};
const OWN = randomUUID();
const OTHERS = randomUUID();

type Input = {id?: string; query?: object; body?: object; key?: string};

/** A good request for each route. The test spoils one part of it at a time. */
const GOOD: Record<string, Input> = {
  'POST /auth/signup': {body: ACCOUNT},
  'POST /auth/resend': {body: {email: ACCOUNT.email}},
  'POST /auth/verify': {body: ACCOUNT},
  'POST /auth/signin': {body: {email: ACCOUNT.email, password: 'wrong'}},
  'POST /auth/forgot': {body: {email: ACCOUNT.email}},
  'POST /auth/reset': {body: ACCOUNT},
  'GET /account': {query: {}},
  'GET /account/entries': {query: {after: `${NOW}_${OWN}`}},
  'POST /account/entries/missing': {body: {ids: [OWN]}},
  'GET /account/reactions': {query: {}},
  'GET /sync': {
    query: {
      since: toIso(0),
      held: `${time}/${time}`,
      limit: 5,
      format: 'packed',
    },
  },
  'GET /entries': {
    query: {
      from: toIso(0),
      to: time,
      only: 'grand',
      except: '',
      latest: 1,
      limit: 5,
    },
  },
  'POST /entries': {
    key: 'key',
    body: eruption({
      uncertaintyMin: 1,
      durationSec: 1,
      text: 'a',
      attachments: ['https://youtu.be/a'],
      createdAt: time,
    }),
  },
  'PUT /entries/{id}': {
    id: OWN,
    body: eruption({baseRev: 1, text: 'a', type: 'minor'}),
  },
  'POST /entries/{id}/comments': {
    id: OTHERS,
    body: {id: randomUUID(), text: 'a', time},
  },
  'POST /entries/{id}/reactions': {
    id: OTHERS,
    body: {kind: 'flag', reason: 'a'},
  },
  'DELETE /entries/{id}': {id: OWN, key: 'key'},
  'POST /feedback': {body: {text: 'a', deviceInfo: 'a'}},
  'POST /batch': {
    body: {
      writes: [{key: 'k', write: {op: 'create', body: eruption({text: 'a'})}}],
    },
  },
  'GET /health': {query: {}},
  'GET /webcam': {query: {}},
  'POST /events': {
    body: {...BUILD, events: [{name: 'screen_viewed', screen: 'A', time}]},
  },
  'POST /crashes': {
    body: {
      ...BUILD,
      crashes: [
        {
          errorName: 'E',
          frames: ['f a.js:1:1'],
          screen: null,
          fatal: true,
          time,
        },
      ],
    },
  },
  'POST /auth/signout': {body: {}},
  'DELETE /account': {body: {}},
};

const odd = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom<unknown>(
    undefined,
    null,
    '',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    "'",
    'a'.repeat(6000),
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    -1e308,
    [],
    [[]],
    [null],
    {toString: 1},
    '0000-01-01T00:00:00Z',
    '1800-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2026-02-30T00:00:00Z',
    `${time}/`,
    `-999999999999999_${OWN}`,
  ),
);

const pathsIn = (value: unknown): string[][] =>
  typeof value === 'object' && value
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map(path => [key, ...path]),
      ])
    : [];

function withValue(
  input: object,
  [key, ...rest]: string[],
  value: unknown,
): object {
  const inner = (input as Record<string, object>)[key];
  return Object.assign(Array.isArray(input) ? [...input] : {...input}, {
    [key]: rest.length > 0 ? withValue(inner, rest, value) : value,
  });
}

/** As it would arrive in an address or a header. */
const asText = (value: unknown) =>
  Buffer.from(
    typeof value === 'string' ? value : (JSON.stringify(value) ?? ''),
  ).toString();

export function malformedInputTests(site: Site) {
  test('the list of requests covers every route', async () => {
    const {paths} = (await site.visitor.get('/openapi.json')).body;
    const routes = Object.keys(paths)
      .filter(path => path !== '/stand-in')
      .flatMap(path =>
        Object.keys(paths[path]).map(
          method => `${method.toUpperCase()} ${path}`,
        ),
      );
    expect(routes.sort()).toEqual(Object.keys(GOOD).sort());
  });

  test.each(Object.keys(GOOD))('%s never answers 500', async route => {
    const [method, path] = route.split(' ');
    const a = await site.observer();
    await site.seedEntries([{id: OWN, authorId: a.id}, {id: OTHERS}]);
    const paths = pathsIn(GOOD[route]);
    const spoiling = fc.tuple(fc.constantFrom(...paths), odd);

    await fc.assert(
      fc.asyncProperty(spoiling, async ([place, value]) => {
        const {id, query, body, key}: Input = withValue(
          GOOD[route],
          place,
          value,
        );
        const answer = await site.request(
          method as 'GET',
          path.replace('{id}', encodeURIComponent(asText(id))),
          {
            token: a.token,
            key: encodeURIComponent(asText(key)),
            query: Object.fromEntries(
              Object.entries(query ?? {}).map(([name, text]) => [
                name,
                asText(text),
              ]),
            ),
            body,
          },
        );
        expect(answer.status).toBeLessThan(500);
        expect(site.logged).toEqual([]);
        expect(errorAnswerSchema.safeParse(answer.body).success).toBe(
          answer.status >= 400,
        );
      }),
      {seed: 7, numRuns: 4 * paths.length},
    );
  });
}
