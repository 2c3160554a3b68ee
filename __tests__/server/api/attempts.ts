import {HOUR, MINUTE} from '../../../models/time';
import {refused, type Site} from '../site';

const email = 'observer@example.com';
const password = 'steam and spray';

export function attemptTests(site: Site) {
  const post = (route: string, body = {}, from = '192.0.2.1') =>
    site.request('POST', `/auth/${route}`, {body: {email, ...body}, from});
  const statusesOf = async (
    count: number,
    send: (turn: number) => Promise<{status: number}>,
  ) =>
    (await Promise.all(Array.from({length: count}, (_, turn) => send(turn))))
      .map(({status}) => status)
      .sort();

  test('parallel wrong passwords lock one network out for a while, and not the owner', async () => {
    await site.createAccount({email, password});
    expect(
      await statusesOf(12, () => post('signin', {password: 'wrong'})),
    ).toEqual([...Array(10).fill(401), 429, 429]);
    expect(await post('signin', {password})).toMatchObject({
      ...refused(429, 'too_many_attempts'),
      headers: {'retry-after': '900'},
    });
    site.clock.time += 15 * MINUTE;
    expect((await post('signin', {password: 'wrong'})).status).toBe(401);
    expect((await post('signin', {password}, '192.0.2.2')).status).toBe(200);
  });

  test('codes cannot be guessed from many networks', async () => {
    await site.createAccount({email});
    await post('forgot');
    expect(
      await statusesOf(11, turn =>
        post('verify', {code: '00000000'}, `192.0.2.${turn}`),
      ),
    ).toEqual([...Array(10).fill(422), 429]);
    expect(
      (await post('reset', {code: site.mailedCode(email), password})).status,
    ).toBe(429);
  });

  test('an address gets five mails an hour', async () => {
    await site.createAccount({email});
    expect(
      await statusesOf(6, turn => post('forgot', {}, `192.0.2.${turn}`)),
    ).toEqual([200, 200, 200, 200, 200, 429]);
    expect(site.mails).toHaveLength(5);
    site.clock.time += HOUR;
    expect((await post('forgot')).status).toBe(200);
  });

  test('a lodge of a hundred guests fits behind one address', async () => {
    expect(
      await statusesOf(100, turn =>
        post('forgot', {email: `guest-${turn}@example.com`}),
      ),
    ).toEqual(Array(100).fill(200));
  });

  test('feedback past the limit waits, and is accepted later under the same key', async () => {
    const writes = Array.from({length: 201}, (_, turn) => ({
      key: `${turn}`,
      write: {op: 'feedback', body: {text: 'Hello'}},
    }));
    const {body} = await site.visitor.post('/batch', {writes});
    expect(body.outcomes.slice(199)).toMatchObject([
      {status: 200},
      {status: 429},
    ]);
    site.clock.time += HOUR;
    expect(
      (await site.visitor.post('/feedback', {text: 'Hello'}, '200')).status,
    ).toBe(200);
  });
}
