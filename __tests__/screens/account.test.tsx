import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {DEMO_ACCOUNT} from '../../models/demoAccount';
import {DAY, HOUR} from '../../models/time';
import {tapLabel, typeInto} from '../support/gestures';
import {renderApp} from '../support/renderApp';
import {NOON, worldForEachTest} from '../support/world';

const PASSWORD = 'a long test password';
const EMAIL = 'observer@example.com';

const current = worldForEachTest();

async function visitSignIn() {
  const phone = await current.world.phone({synced: false});
  await renderApp(phone.app, {name: 'Account'});
  await tapLabel('Sign in');
  return phone;
}

describe('signing in', () => {
  it('puts each problem beside its field, and keeps what was typed without a connection', async () => {
    const phone = await visitSignIn();
    await typeInto('Email', 'observer');
    await tapLabel('Sign in');
    expect(screen.getByLabelText('Email')).toHaveProp(
      'accessibilityHint',
      'Enter an email address such as name@example.com.',
    );
    expect(screen.getByLabelText('Password')).toHaveProp(
      'accessibilityHint',
      'Enter your password.',
    );

    await typeInto('Email', EMAIL);
    await typeInto('Password', PASSWORD);
    phone.intercept('/auth/signin', () =>
      Promise.reject(new Error('No signal')),
    );
    await tapLabel('Sign in');
    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );
    expect(screen.queryByText('Use the demo account')).toBeNull();
  });

  it('asks an unconfirmed account for its code, then returns to where the user was', async () => {
    const {server} = current.world;
    const phone = await visitSignIn();
    await phone.app.account.signUp({
      fullName: 'Observer Z',
      email: EMAIL,
      password: PASSWORD,
    });
    await typeInto('Email', EMAIL);
    await typeInto('Password', PASSWORD);
    await tapLabel('Sign in');

    await typeInto('8-digit code', '00000000');
    await tapLabel('Confirm email');
    expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();

    await typeInto('8-digit code', server.mailedCode(EMAIL));
    await tapLabel('Confirm email');
    expect(await screen.findByText('Observer Z')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it('offers the ready account on a demo server', async () => {
    const {server} = current.world;
    await server.createAccount(DEMO_ACCOUNT);
    await server.store.write(db =>
      db.updateTable('site').set({isDemo: 1}).execute(),
    );
    const phone = await visitSignIn();
    await act(phone.sync);
    await tapLabel('Use the demo account');
    expect(await screen.findByText(DEMO_ACCOUNT.email)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('names the unsent work, and needs the typed word and a connection', async () => {
    const {phone, world} = current;
    phone.device.online.set(false);
    await phone.log();
    await phone.app.journal.sendFeedback(phone.device.newId(), {
      text: 'Stays',
      deviceInfo: null,
    });
    await renderApp(phone.app, {name: 'Account'});
    await tapLabel('Delete account');
    expect(
      await screen.findByText(/^1 item that has not been uploaded/),
    ).toBeOnTheScreen();
    await typeInto('Type DELETE to confirm', 'delete ');
    expect(screen.getByLabelText('Delete for good')).toBeDisabled();

    world.server.standIn.set({refuse: 500});
    await act(async () => phone.device.online.set(true));
    await tapLabel('Delete for good');
    expect(
      await screen.findByText(/The server had a problem/),
    ).toBeOnTheScreen();
    expect(await phone.entries()).toHaveLength(1);

    world.server.standIn.reset();
    await typeInto('Type DELETE to confirm', 'DELET');
    expect(screen.getByLabelText('Delete for good')).toBeDisabled();
    await typeInto('Type DELETE to confirm', 'DELETE');
    await tapLabel('Delete for good');
    expect(await screen.findByText('You are not signed in')).toBeOnTheScreen();
    expect(await phone.entries()).toEqual([]);
  });
});

describe('My entries', () => {
  const seedOwn = (times: number[]) =>
    current.world.server.seedEntries(
      times.map(time => ({
        time,
        authorId: current.user.id,
        authorName: current.user.fullName,
      })),
    );

  it('shows what the phone has while offline, and the rest once online', async () => {
    const {world} = current;
    const [, deleted] = await seedOwn([
      NOON - HOUR,
      NOON - 2 * HOUR,
      NOON - 90 * DAY,
    ]);
    const phone = await world.phone({user: current.user});
    phone.device.online.set(false);
    await phone.log({geyserId: 'grand'});
    await phone.app.journal.deleteEntry(deleted.id);

    await renderApp(phone.app, {name: 'MyEntries'});
    expect(await screen.findByText(/^2 entries/)).toBeOnTheScreen();
    expect(
      screen.getByText(/Showing only the entries on this phone/),
    ).toBeOnTheScreen();
    expect(screen.getAllByTestId('own-entry')[0]).toHaveTextContent(
      /Grand.*Pending/,
    );

    await act(async () => phone.device.online.set(true));
    expect(await screen.findByText(/^3 entries/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('own-entry')[2]).toHaveTextContent(
      /On server/,
    );
  });

  it('reads on through the server’s pages as the list is scrolled', async () => {
    const count = 230;
    await seedOwn(
      Array.from({length: count}, (_, index) => NOON - 60 * DAY - index * HOUR),
    );
    await renderApp(current.phone.app, {name: 'MyEntries'});
    await screen.findAllByTestId('own-entry');
    await waitFor(
      () => {
        fireEvent(screen.getByTestId('own-entries'), 'endReached');
        expect(
          screen.getByText(new RegExp(`^${count} entries`)),
        ).toBeOnTheScreen();
      },
      {timeout: 20_000},
    );
  });
});
