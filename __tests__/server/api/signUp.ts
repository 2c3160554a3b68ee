import {DAY, MINUTE} from '../../../models/time';
import {TABLE_NAMES} from '../../../server/database/tables';
import {refused, type Site} from '../site';

const email = 'observer@example.com';
const password = 'steam and spray';
const STRANGERS = 'chosen by a stranger';

export function signUpTests(site: Site) {
  const post = (route: string, body = {}) =>
    site.visitor.post(`/auth/${route}`, {email, ...body});
  async function signUp(form = {}) {
    const answer = await post('signup', {
      fullName: 'Observer A',
      password,
      ...form,
    });
    expect(answer).toMatchObject({status: 200, text: '{"ok":true}'});
    return site.mails.at(-1)!.text.match(/\d{8}/)?.[0];
  }

  test('gives a token only for the mailed code, which works once', async () => {
    const code = await signUp({email: ' Observer@Example.com '});
    expect(await post('signin', {password})).toMatchObject(
      refused(403, 'email_unconfirmed'),
    );
    expect(site.mails).toHaveLength(2);

    const {body} = await post('verify', {code});
    expect((await site.as(body).get('/account')).body).toEqual({
      id: body.user.id,
      fullName: 'Observer A',
      email,
    });
    for (const used of [code, site.mailedCode(email)]) {
      expect(await post('verify', {code: used})).toMatchObject(
        refused(422, 'code_wrong', 'code'),
      );
    }
    expect((await post('signin', {password})).body.user).toEqual(body.user);
  });

  test('a code expires, and a new one can be asked for', async () => {
    const code = await signUp();
    site.clock.time += 30 * MINUTE;
    expect((await post('verify', {code})).status).toBe(422);
    await post('resend');
    expect((await post('verify', {code: site.mailedCode(email)})).status).toBe(
      200,
    );
    expect((await post('signin', {password})).status).toBe(200);
  });

  test('a code is good only for its own address and purpose', async () => {
    const code = await signUp();
    await signUp({email: 'other@example.com'});
    expect(
      (await post('verify', {email: 'other@example.com', code})).status,
    ).toBe(422);
    expect((await post('reset', {code, password})).status).toBe(422);
  });

  test.each([
    [{fullName: ' '}, 'name_required', 'fullName'],
    [{email: 'a@example.com\r\nBcc: b@example.com'}, 'email_invalid', 'email'],
    [{password: 'short'}, 'password_length', 'password'],
  ])('refuses %j', async (form, code, field) => {
    expect(
      await post('signup', {fullName: 'Observer A', password, ...form}),
    ).toMatchObject(refused(422, code, field));
    expect(site.mails).toEqual([]);
  });

  describe("a stranger's sign-up with the same address", () => {
    const strangerSignsUp = () =>
      signUp({fullName: 'Stranger', password: STRANGERS});
    async function expectOwnerHasAccount() {
      expect((await post('signin', {password: STRANGERS})).status).toBe(401);
      expect((await post('signin', {password})).body.user.fullName).toBe(
        'Observer A',
      );
    }

    test('loses when it came first', async () => {
      await strangerSignsUp();
      await post('verify', {code: await signUp()});
      await expectOwnerHasAccount();
    });

    test('loses when it came second', async () => {
      const code = await signUp();
      await strangerSignsUp();
      await post('verify', {code});
      await expectOwnerHasAccount();
    });

    test("loses even when the owner types the stranger's code, if the password comes too", async () => {
      await signUp();
      await post('verify', {code: await strangerSignsUp(), password});
      await expectOwnerHasAccount();
    });

    test('sets no password through a resent code', async () => {
      await signUp();
      await strangerSignsUp();
      await post('resend');
      expect(
        (await post('verify', {code: site.mailedCode(email)})).status,
      ).toBe(200);
      expect((await post('signin', {password: STRANGERS})).status).toBe(401);
    });

    test('leaves a confirmed account alone', async () => {
      await site.createAccount({email, password});
      expect(await strangerSignsUp()).toBeUndefined();
      expect(site.mails[0].subject).toMatch(/already have/);
      expect((await post('signin', {password})).body.user.fullName).toBe(
        'Observer A',
      );
    });
  });

  test('a stranger sees the same answers whether or not an address has an account', async () => {
    await site.createAccount({email, password});
    async function probe(address: string) {
      const form = {
        email: address,
        fullName: 'Stranger',
        password: STRANGERS,
        code: '00000000',
      };
      const seen = [];
      for (const route of [
        'signin',
        'forgot',
        'resend',
        'reset',
        'signup',
        'signin',
        'verify',
        'forgot',
        'forgot',
      ]) {
        const {status, text} = await post(route, form);
        seen.push([route, status, text]);
      }
      return seen;
    }
    expect(await probe(email)).toEqual(await probe('nobody@example.com'));
  });

  test('a reset changes the password, works once and ends other sign-ins', async () => {
    const before = await site.observer({email, password});
    await post('forgot');
    const reset = {code: site.mailedCode(email), password: 'a newer password'};
    const after = site.as((await post('reset', reset)).body);

    expect(await before.get('/account')).toMatchObject(
      refused(401, 'sign_in_needed'),
    );
    expect((await after.get('/account')).body.id).toBe(before.id);
    expect((await post('reset', reset)).status).toBe(422);
    expect(await post('signin', {password})).toMatchObject(
      refused(401, 'credentials_wrong'),
    );
    expect((await post('signin', reset)).status).toBe(200);
  });

  test('a reset completes a sign-up that was never confirmed', async () => {
    await signUp({password: STRANGERS});
    await post('forgot');
    await post('reset', {code: site.mailedCode(email), password});
    expect((await post('signin', {password})).status).toBe(200);
    expect((await post('signin', {password: STRANGERS})).status).toBe(401);
  });

  test('signing out ends that sign-in alone, and time ends the rest', async () => {
    const account = await site.createAccount();
    const [first, second] = [account, await site.signInAs(account.user)].map(
      site.as,
    );
    await first.post('/auth/signout');
    expect((await first.get('/account')).status).toBe(401);
    site.clock.time += 179 * DAY;
    expect((await second.get('/account')).status).toBe(200);
    site.clock.time += DAY;
    expect((await second.get('/account')).status).toBe(401);
  });

  test('stores no password, token or code as it is', async () => {
    const {body} = await post('verify', {code: await signUp()});
    await post('forgot');
    const stored = JSON.stringify(
      await Promise.all(
        TABLE_NAMES.map(table =>
          site.store.db.selectFrom(table).selectAll().execute(),
        ),
      ),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [
      password,
      body.accessToken,
      `"${site.mailedCode(email)}"`,
    ]) {
      expect(stored).not.toContain(secret);
    }
  });
}
