import {act, screen, within} from '@testing-library/react-native';

import {formatSize} from '../../components/dataManager/storageWords';
import {STARTER_CATALOGUE_CREDIT} from '../../models/starterCatalogue';
import {HOUR} from '../../models/time';
import {spanOfMonth} from '../../rules/parkTime';
import {tapLabel} from '../support/gestures';
import {renderApp} from '../support/renderApp';
import {NOON, worldForEachTest} from '../support/world';

const current = worldForEachTest();

/** March to July are held, with 200 entries in each old month. Grand erupted only in April. */
async function openWithHistory() {
  const {phone, world} = current;
  const entries = await world.server.seedEntries([
    ...['2026-03', '2026-04', '2026-05'].flatMap(month =>
      Array.from({length: 200}, (_, index) => ({
        time: spanOfMonth(month).from + index * HOUR,
      })),
    ),
    {geyserId: 'grand', time: spanOfMonth('2026-04').from},
  ]);
  await phone.app.downloads.download({
    from: spanOfMonth('2026-03').from,
    to: NOON,
  });
  await phone.app.favourites.set('grand', true);
  await renderApp(phone.app, {name: 'DataManager'});
  await screen.findByTestId('month-2026-03');
  return entries;
}

it('lists the months with totals that are the database’s real size', async () => {
  await openWithHistory();
  const [{bytes}] = await current.phone.device.driver.all<{bytes: number}>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
    [],
  );
  expect(screen.getByTestId('storage-total')).toHaveTextContent(
    formatSize(bytes),
  );
  const totals = screen.getByTestId('storage-totals');
  expect(totals).toHaveTextContent(/^5 months, 601 entries/);
  const sizesIn = (element: typeof totals) =>
    within(element)
      .getAllByText(/^\d+ KB$/)
      .map(text => parseInt(text.props.children, 10));
  const [inMonths, overhead, total] = sizesIn(totals);
  const monthSizes = screen.getAllByTestId(/^month-/).flatMap(sizesIn);
  expect(monthSizes.reduce((sum, size) => sum + size)).toBe(inMonths);
  expect(inMonths + overhead).toBe(total);
  expect(screen.getByTestId('month-2026-04')).toHaveTextContent(
    /201 entries.*Whole.*Grand’s last 20 eruptions/,
  );
  expect(screen.getByTestId('month-2026-06')).toHaveTextContent(
    /Predictions need the last 30 days/,
  );
  expect(screen.queryByLabelText('Delete April 2026')).toBeNull();
  expect(screen.getByText(STARTER_CATALOGUE_CREDIT)).toBeOnTheScreen();
});

it('previews each age, and deletes offline only what it showed', async () => {
  await openWithHistory();
  await act(async () => current.phone.device.online.set(false));
  await tapLabel('Delete old months');
  expect(screen.getByTestId('months-going')).toHaveTextContent(
    /May 2026.*March 2026/,
  );
  expect(screen.getByTestId('months-kept')).toHaveTextContent(
    /April 2026.*Grand’s last 20/,
  );

  await tapLabel('One month more');
  expect(screen.getByText('Keeps May 2026 and later.')).toBeOnTheScreen();
  await tapLabel('Delete 1 month');
  expect(await screen.findByText(/^Freed \d+ KB/)).toBeOnTheScreen();
  const {months} = await current.phone.app.storage.usage();
  expect(months.map(({month}) => month)).toEqual([
    '2026-07',
    '2026-06',
    '2026-05',
    '2026-04',
  ]);
});

it('withdraws the offer when a month becomes protected while its preview is open', async () => {
  const [inMarch] = await openWithHistory();
  const {app, device} = current.phone;
  await act(async () => device.online.set(false));
  await tapLabel('Delete March 2026');
  expect(screen.getByLabelText('Delete 1 month')).toBeEnabled();
  await act(() => app.journal.comment(device.newId(), inMarch.id, 'Seen too'));
  expect(await screen.findByTestId('months-kept')).toHaveTextContent(
    /1 upload waiting/,
  );
  expect(screen.getByLabelText('Delete')).toBeDisabled();
});

it('says what to do on a fresh install without a connection', async () => {
  const phone = await current.world.phone({synced: false});
  phone.device.online.set(false);
  await renderApp(phone.app, {name: 'DataManager'});
  expect(await screen.findByText('Nothing is downloaded')).toBeOnTheScreen();
  expect(screen.getByTestId('last-sync')).toHaveTextContent('Never');
  await tapLabel('Download range');
  expect(await screen.findByText('30 days to download.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Download')).toBeDisabled();
});

it.each([
  [0, '0 KB'],
  [80, '1 KB'],
  [999_499, '999 KB'],
  [999_500, '1 MB'],
  [11_449_000, '11.4 MB'],
])('words %d bytes as %s', (bytes, words) => {
  expect(formatSize(bytes)).toBe(words);
});
