import {once} from 'node:events';
import {createServer, request, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';

import {MINUTE} from '../models/time';
import {expect, START_TIME, test} from './support';

/** A relay to the test's server, in which the first download stalls after so many bytes. */
async function openStallingRelay(url: string, bytes: number) {
  const asked: string[] = [];
  let stalled: ServerResponse;
  const relay = createServer((from, to) => {
    const {method, headers, url: path = ''} = from;
    asked.push(path);
    const onward = request(url, {method, headers, path}, answer => {
      to.writeHead(answer.statusCode!, answer.headers);
      if (!path.startsWith('/sync?days')) {
        answer.pipe(to);
        return;
      }
      stalled = to;
      answer.on('data', (data: Buffer) => {
        to.write(data.subarray(0, bytes));
        bytes = Math.max(0, bytes - data.length);
      });
    });
    from.pipe(onward.on('error', () => to.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    asked,
    cut: () => stalled.destroy(),
    close: () => relay.close().closeAllConnections(),
  };
}

test('today shows while the first download is still arriving, and a cut keeps it', async ({
  newDevice,
  server,
}) => {
  await server.seedEntries(
    Array.from({length: 2500}, (_, index) => ({
      time: START_TIME - index * 4 * MINUTE,
    })),
  );
  const relay = await openStallingRelay(server.url, 24_000);
  const device = await newDevice({baseURL: relay.url});
  const {page} = device;
  await device.open();
  await device.button('Download the last 7 days').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '13',
  );
  await device.button('Continue while it downloads').click();
  await device.button('Not now').click();
  const days = page.getByTestId('summary-old-faithful');
  await expect(days.first()).toContainText('12:00');

  server.standIn.set({offline: true});
  relay.cut();
  await device.restart();
  await expect(days.first()).toContainText('12:00');
  const notice = device.text(/^The download did not finish/);
  await expect(notice).toBeVisible();

  server.standIn.reset();
  await device.button('Sync now').click();
  await expect(notice).toBeHidden();
  expect(relay.asked.find(path => path.startsWith('/entries'))).toContain(
    '&to=2023-06-13T17:32:00',
  );
  relay.close();
});
