import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  AppState,
  Linking,
  PermissionsAndroid,
  Platform,
  VirtualizedList,
} from 'react-native';
import DatePicker from 'react-native-date-picker';
import Geolocation from 'react-native-geolocation-service';

import {position} from '../../components/logEntry/position';
import type {User} from '../../models/account';
import {STARTER_CATALOGUE} from '../../models/starterCatalogue';
import {DAY, MINUTE, SECOND} from '../../models/time';
import {typeInto} from '../support/gestures';
import {renderApp} from '../support/renderApp';
import {fillDisk} from '../support/sqliteFaults';
import {createWorld, NOON, type Phone, type World} from '../support/world';

const onAndroid = Platform.OS === 'android';
const getPosition = jest.mocked(Geolocation.getCurrentPosition);
const DENIED = {code: 1, message: 'Location permission denied'};

// Lists have no layout here, so their timer for drawing more rows can only fire outside act().
jest
  .spyOn(VirtualizedList.prototype as never, '_scheduleCellsToRenderUpdate')
  .mockReturnValue(undefined as never);

let world: World;
let user: User;
let phone: Phone;

beforeAll(async () => {
  world = await createWorld();
  user = await world.user();
});
afterAll(() => world.close());

beforeEach(async () => {
  jest.clearAllMocks();
  world.clock.time = NOON;
  phone = await world.phone({user});
  phone.device.online.set(false);
  await phone.app.settings.update({
    theme: 'light',
    lastEntryGeyserId: 'riverside',
  });
  position.setState(position.getInitialState());
  deviceFails(DENIED);
});
afterEach(() => phone.app.close());

function fixAt(geyserId: string, {accuracy = 5, age = 0, north = 0.0004} = {}) {
  const {lat, lon} = STARTER_CATALOGUE.find(({id}) => id === geyserId)!;
  const coords = {latitude: lat + north, longitude: lon, accuracy};
  return {coords, timestamp: NOON - age} as never;
}

const deviceFinds = (fix: never) =>
  getPosition.mockImplementation(found => found(fix));
const deviceFails = (error: {code: number; message: string}) =>
  getPosition.mockImplementation((_, failed) => failed?.(error));

/** Gives the answer in this platform's own terms, and returns the prompt's mock. */
function userAnswers(ios: string, fine: string, coarse = fine) {
  return onAndroid
    ? jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
        'android.permission.ACCESS_FINE_LOCATION': fine,
        'android.permission.ACCESS_COARSE_LOCATION': coarse,
      } as never)
    : jest
        .mocked(Geolocation.requestAuthorization)
        .mockResolvedValue(ios as never);
}

const press = (element: ReturnType<typeof screen.getByText>) =>
  act(async () => fireEvent.press(element));
const tap = async (text: string | RegExp) =>
  press(await screen.findByText(text));

async function openForm(params?: object) {
  await renderApp(phone.app, {name: 'LogEntry', params});
  await screen.findByText('Note text');
}

const suggested = (reason: string) =>
  within(screen.getByLabelText(reason))
    .getAllByRole('radio')
    .map(radio => radio.props.accessibilityLabel);

const pickerRows = () =>
  screen
    .getAllByTestId('geyser-choice')
    .map(row => within(row).getAllByText(/./)[0].props.children);

test('the picker lists suggestions, favourites and recent geysers once each, and then all', async () => {
  await phone.app.favourites.set('grotto', true);
  await phone.app.favourites.set('old-faithful', true);
  await phone.log({geyserId: 'old-faithful'});
  await phone.log({geyserId: 'castle'});
  await openForm();
  await tap('Choose a geyser');
  expect(pickerRows().slice(0, 8)).toEqual([
    'Riverside',
    'Fan and Mortar',
    'Rocket',
    'Grotto',
    'Giant',
    'Old Faithful',
    'Castle',
    'Artemisia',
  ]);

  await typeInto('Search geysers', 'FAITH old');
  expect(pickerRows()).toEqual(['Old Faithful']);
});

test('a screen reader reaches each row and heading of the picker by itself', async () => {
  await openForm({geyserId: 'rocket'});
  await press(screen.getByRole('button', {name: 'Geyser: Rocket'}));
  const heading = screen.getByRole('heading', {name: 'All geysers'});
  const chosen = screen.getByRole('button', {
    name: /^Rocket, /,
    selected: true,
  });
  // VoiceOver reads an accessible view as one element, with all that is in it.
  for (const element of [heading, chosen]) {
    for (let above = element.parent; above; above = above.parent) {
      expect(
        typeof above.type === 'string' && above.props.accessible,
      ).toBeFalsy();
    }
  }

  await press(screen.getByRole('button', {name: /^Giant, .+, \d+ m$/}));
  expect(screen.queryByLabelText('Search geysers')).toBeNull();
  expect(screen.getByLabelText('Geyser: Giant')).toBeOnTheScreen();
});

describe('location', () => {
  test('is asked for only on a tap, and a precise fix gives distances', async () => {
    const prompt = userAnswers('granted', 'granted');
    await openForm();
    expect(suggested('Near your last entry')[0]).toBe('Riverside, Last entry');
    expect(prompt).not.toHaveBeenCalled();

    deviceFinds(fixAt('old-faithful'));
    await tap('Use my location');
    expect(prompt).toHaveBeenCalledWith(
      onAndroid
        ? [
            'android.permission.ACCESS_FINE_LOCATION',
            'android.permission.ACCESS_COARSE_LOCATION',
          ]
        : 'whenInUse',
    );
    await tap('Show nearby');
    expect(suggested('Near you')).toHaveLength(5);
    expect(suggested('Near you')[0]).toBe('Old Faithful, 40 m');
  });

  test('allowed only approximately gives no distances', async () => {
    userAnswers('granted', 'denied', 'granted');
    await openForm();
    deviceFinds(fixAt('old-faithful', {accuracy: 2000}));
    await tap('Use my location');
    await tap('Show nearby');
    expect(suggested('Near you (approximate)')[0]).toBe('Old Faithful');
    expect(screen.queryByText(/\d k?m$/)).toBeNull();
  });

  test('refused once can be asked again on Android, and never on iOS', async () => {
    userAnswers('denied', 'denied');
    await openForm();
    await tap('Use my location');
    expect(
      screen.getByText(onAndroid ? 'Use my location' : 'Open settings'),
    ).toBeOnTheScreen();
  });

  test('refused for good leads to the settings, and is read again on return', async () => {
    const openSettings = jest
      .spyOn(Linking, 'openSettings')
      .mockResolvedValue();
    const comeBack = () =>
      act(async () =>
        jest
          .mocked(AppState.addEventListener)
          .mock.calls.forEach(
            ([event, listener]) => event === 'change' && listener('active'),
          ),
      );
    userAnswers('restricted', 'never_ask_again');
    await openForm();
    await tap('Use my location');
    await tap('Open settings');
    await comeBack();
    await tap('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(2);

    deviceFinds(fixAt('grand'));
    await comeBack();
    expect(screen.getByText('Show nearby')).toBeOnTheScreen();
  });

  test('switched off leads to the settings that switch it on', async () => {
    const open = jest
      .spyOn(Linking, onAndroid ? 'sendIntent' : 'openSettings')
      .mockResolvedValue();
    deviceFails({
      code: 2,
      message: onAndroid
        ? 'No location provider available.'
        : 'Location service is turned off',
    });
    await openForm();
    await tap('Location is off');
    expect(open.mock.calls).toEqual([
      onAndroid ? ['android.settings.LOCATION_SOURCE_SETTINGS'] : [],
    ]);
  });

  test.each([
    ['No position found', () => deviceFails({code: 3, message: 'Timed out'})],
    [
      'Finding your position',
      () => getPosition.mockImplementation(() => undefined),
    ],
    [
      'Position out of date',
      () => deviceFinds(fixAt('grand', {age: 6 * MINUTE})),
    ],
    [
      'No active geyser within 2 km',
      () => deviceFinds(fixAt('grand', {north: 5})),
    ],
  ])('"%s" leaves the last entry\'s neighbours', async (words, arrange) => {
    arrange();
    await openForm();
    expect(await screen.findByText(words)).toBeOnTheScreen();
    expect(suggested('Near your last entry')).toHaveLength(5);
  });

  test('a late fix moves no row and changes no choice, in the form or the picker', async () => {
    getPosition.mockImplementation(() => undefined);
    await openForm();
    await tap('Riverside');
    const inForm = suggested('Near your last entry');
    await press(screen.getByLabelText('Geyser: Riverside'));
    const inPicker = pickerRows();

    await act(async () => getPosition.mock.lastCall![0](fixAt('old-faithful')));
    expect(pickerRows()).toEqual(inPicker);
    expect(suggested('Near your last entry')).toEqual(inForm);

    await press(screen.getAllByText('Show nearby')[0]);
    expect(pickerRows()[0]).toBe('Old Faithful');
    expect(screen.getByLabelText('Geyser: Riverside')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a nearby eruption takes three taps, even if each is doubled', async () => {
    const tapTwice = async (text: string) => {
      const target = await screen.findByText(text);
      await act(async () => [1, 2].forEach(() => fireEvent.press(target)));
    };
    deviceFinds(fixAt('old-faithful'));
    await renderApp(phone.app);
    await tapTwice('Erupting now');
    await tapTwice('Old Faithful');
    world.clock.time += 125 * SECOND;
    await tapTwice('Stop and save');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(await phone.entries()).toMatchObject([
      {geyserId: 'old-faithful', time: NOON, durationSec: 125, type: 'major'},
    ]);
    expect(phone.app.logging.store.getState().drafts).toEqual([]);
  });

  test('a full disk leaves the form as it was, and says why', async () => {
    await openForm({geyserId: 'grand'});
    const freeSpace = fillDisk(phone.device.driver);
    // Longer than any room that is left in the file's pages.
    const text = '噴'.repeat(2000);
    await typeInto('Note text', text);
    await tap('Save');
    expect(
      await screen.findByText(/^Not saved: this phone is out of storage/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue(text);

    freeSpace();
    await tap('Save');
    await waitFor(async () =>
      expect(await phone.entries()).toMatchObject([{text}]),
    );
  });

  test('the wheels read and give park time', async () => {
    async function turn(button: string, from: string, to: string) {
      await press(screen.getByLabelText(button));
      const wheel = screen.UNSAFE_getByType(DatePicker);
      expect(wheel.props).toMatchObject({
        timeZoneOffsetInMinutes: 0,
        date: new Date(from),
      });
      await act(async () => wheel.props.onDateChange(new Date(to)));
      await tap('OK');
    }
    await openForm({geyserId: 'grand'});
    await turn('Date: Today', '2026-07-15T12:00Z', '2026-07-14T12:00Z');
    await turn('Time: 12:00', '2001-01-01T12:00Z', '2001-01-01T18:30Z');
    await tap('Save');
    expect(await phone.entries()).toMatchObject([
      {time: Date.parse('2026-07-14T18:30-06:00')},
    ]);
  });

  test('a failed write is mended in place', async () => {
    const id = await phone.log({text: 'Refused'});
    phone.device.driver.raw
      .prepare('UPDATE outbox SET attempts = 1, error = ?')
      .run(JSON.stringify({code: 'malformed', message: 'Refused.'}));
    const [{seq}] = await phone.app.queue.list();
    await openForm({writeSeq: seq});
    expect(screen.getByText('The upload failed. Refused.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Refused');
    await typeInto('Note text', 'Mended');
    await tap('Save');
    expect(await phone.app.queue.list()).toMatchObject([
      {seq, error: null, write: {body: {id, text: 'Mended'}}},
    ]);
  });
});

test('a saved entry shows in Activity before its day is read again, from any tab', async () => {
  await renderApp(phone.app);
  await screen.findByTestId('summary-old-faithful');
  await tap('Geysers');
  await press(await screen.findByTestId('geyser-beehive'));
  await tap('Log an eruption');
  await typeInto('Note text', 'A rainbow');

  const {reader} = phone.app;
  const {entriesIn} = reader;
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const reads = jest
    .spyOn(reader, 'entriesIn')
    .mockImplementation(async span => {
      await (span.to - span.from > DAY && released);
      return entriesIn(span);
    });
  await tap('Save');
  const row = /Beehive.*A rainbow.*Pending/;
  expect(await screen.findByTestId(/^entry-/)).toHaveTextContent(row);

  await act(async () => release());
  const [read] = await reads.mock.results.at(-1)!.value;
  expect(screen.getByTestId(`entry-${read.id}`)).toHaveTextContent(row);
});
