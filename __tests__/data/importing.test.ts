import {text as textOf} from 'node:stream/consumers';

import {parse} from 'csv-parse/sync';

import {DAY, HOUR, MINUTE, toIso} from '../../models/time';
import {readGeysers} from '../../server/database/geysers';
import {markAsDemo, readSite} from '../../server/database/site';
import type {StoreOptions} from '../../server/database/store';
import {importEruptions} from '../../server/importing/eruptions';
import {eruptionsAsCsv} from '../../server/importing/exportEruptions';
import {importGeysers} from '../../server/importing/geysers';
import {importPredictions} from '../../server/importing/predictions';
import {describeOnPostgres} from '../support/postgres';
import {recordPath, testOnRecords} from '../support/records';
import {createTestServer, type TestServer} from '../support/server';
import {createWorld, NOON, type World} from '../support/world';
import {scratchFiles, summary} from './helpers';

const fileOf = scratchFiles();
const exportOf = ({store}: TestServer) =>
  store.read(db => textOf(eruptionsAsCsv(db)));
const longFile = (count: number) =>
  `geyser,time\n${Array.from({length: count}, (_, row) => `Daisy,${1e9 + Math.floor(row / 3)}\n`).join('')}`;

function importTests(newDatabase: () => Promise<StoreOptions>) {
  let world: World;
  beforeEach(async () => {
    world = await createWorld(await newDatabase());
  });
  afterEach(() => world.close());
  const geyser = async (id: string) =>
    (await readGeysers(world.server.store.db)).find(each => each.id === id);

  test('follows a time zone column, and refuses a zone that it does not know', async () => {
    const rows = ['US/Mountain', 'UTC', '+02:00', 'Europe/Berlin'].map(
      zone => `Daisy,2023-06-13 14:05,${zone}`,
    );
    const file = fileOf(['geyser,time,Time Zone', ...rows].join('\n'));
    expect(await importEruptions(world.server.store, file)).toEqual(
      summary({added: 3, skipped: 1}),
    );
    expect(
      (await world.server.entries()).map(({time}) => toIso(time).slice(11, 16)),
    ).toEqual(['12:05', '14:05', '20:05']);
  });

  test("refuses a demo's export", async () => {
    const demo = await createTestServer({now: world.now});
    await demo.store.write(markAsDemo);
    await demo.seedEntries([{}]);
    const file = fileOf(await exportOf(demo));
    await demo.close();
    expect(await importEruptions(world.server.store, file)).toEqual(
      summary({skipped: 1}),
    );
  });

  test('keeps reports that look alike, names unknown geysers, and adds nothing twice', async () => {
    const {store} = world.server;
    const file = fileOf(
      [
        'geyser,time',
        'OLD FAITHFUL,1992-06-13 14:05',
        'old faithful geyser,1992-06-13 14:05',
        'Old Fateful,1992-06-13 15:35',
        'Daisy,2062-06-13 14:05',
      ].join('\n'),
    );
    const skips: string[] = [];
    const options = {
      credit: 'Example Archive',
      onSkip: (place: string, cause: string) =>
        skips.push(`${place}: ${cause}`),
    };

    expect(
      await importEruptions(store, file, {...options, dryRun: true}),
    ).toEqual(summary({added: 2, skipped: 2}));
    expect(skips).toEqual([
      expect.stringMatching(/^line 4: .*"Old Fateful" is not in the catalogue/),
      expect.stringMatching(/^line 5: .*future/),
    ]);
    expect(await world.server.entries()).toEqual([]);
    expect((await readSite(store.db)).credits).toEqual([]);

    expect(await importEruptions(store, file, options)).toEqual(
      summary({added: 2, skipped: 2}),
    );
    expect(await importEruptions(store, file, options)).toEqual(
      summary({present: 2, skipped: 2}),
    );
    expect(await world.server.entries()).toMatchObject(
      Array(2).fill({geyserId: 'old-faithful', authorId: null}),
    );
    const phone = await world.phone();
    expect(phone.app.sync.status.getState().site.credits).toEqual([
      'Example Archive',
    ]);
  });

  test('merges a catalogue by name, and a recent report makes a geyser active', async () => {
    const {store} = world.server;
    const file = fileOf(
      'name,lat,lon\nOLD FAITHFUL,44.5,-110.8\nPenta,44.466,-110.836\npenta,44.4,-110.8',
    );
    expect(await importGeysers(store, file)).toEqual(
      summary({added: 1, updated: 1, skipped: 1}),
    );
    expect(await importGeysers(store, file)).toEqual(
      summary({present: 2, skipped: 1}),
    );
    expect(await geyser('old-faithful')).toMatchObject({
      name: 'Old Faithful',
      area: 'Upper Geyser Basin',
      lat: 44.5,
      lon: -110.8,
      hasNpsPrediction: true,
      isActive: true,
    });
    expect(await geyser('penta')).toMatchObject({lat: 44.466, isActive: false});
    await importEruptions(
      store,
      fileOf(`geyser,time\nPenta,${toIso(NOON - 100 * DAY)}`),
    );
    expect(await geyser('penta')).toMatchObject({isActive: true});
  });

  test('a park prediction reaches phones once, and a corrected window replaces it', async () => {
    const {store} = world.server;
    const phone = await world.phone();
    const withWindow = (from: string) =>
      fileOf(
        `geyser,date,time,from,to\nBeehive,2026-07-15,13:00,${from},13:30\nGrand,2062-07-15,13:00,12:00,14:00`,
      );
    expect(await importPredictions(store, withWindow('12:30'))).toEqual(
      summary({added: 1, skipped: 1}),
    );
    expect(await importPredictions(store, withWindow('12:45'))).toEqual(
      summary({updated: 1, skipped: 1}),
    );
    world.clock.time += MINUTE;
    expect(await importPredictions(store, withWindow('12:45'))).toEqual(
      summary({present: 1, skipped: 1}),
    );
    await phone.sync();
    expect(
      await phone.app.reader.parkPredictions({from: NOON, to: NOON + DAY}),
    ).toMatchObject([
      {
        geyserId: 'beehive',
        source: 'nps',
        centre: NOON + HOUR,
        windowStart: NOON + 45 * MINUTE,
      },
    ]);
    expect(await geyser('beehive')).toMatchObject({hasNpsPrediction: true});
  });

  test('an export is safe in a spreadsheet, and imports back here or elsewhere', async () => {
    const texts = ['=1+1', '+1', '-5 °C', '@home', "'=quoted", 'a;=b, "c"\nd'];
    await world.server.seedEntries([
      ...texts.map((text, index) => ({
        text,
        time: NOON - index * HOUR,
        durationSec: 200 + index,
      })),
      {
        type: 'start_unknown',
        uncertaintyMin: 120,
        status: 'flagged',
        authorName: '=Observer A',
        attachments: ['https://youtu.be/a', 'https://flic.kr/b'],
      },
      {kind: 'note', text: 'A note'},
      {status: 'hidden', text: 'Abuse'},
    ]);
    await importEruptions(world.server.store, fileOf(longFile(1100)));
    const csv = await exportOf(world.server);
    expect(
      parse(csv)
        .flat()
        .filter(cell => /^[=+\-@]|A note|Abuse/.test(cell)),
    ).toEqual([]);
    expect(await importEruptions(world.server.store, fileOf(csv))).toEqual(
      summary({present: 1108}),
    );

    const elsewhere = await createTestServer({now: world.now});
    expect(await importEruptions(elsewhere.store, fileOf(csv))).toEqual(
      summary({added: 1108}),
    );
    expect(await exportOf(elsewhere)).toBe(csv);
    expect((await elsewhere.entries()).map(({text}) => text)).toEqual(
      expect.arrayContaining(texts),
    );
    await elsewhere.close();
  });

  test('an old export does not bring back a deleted entry, and a copied id is reported', async () => {
    const phone = await world.phone({user: await world.user()});
    const id = await phone.log();
    await phone.sync();
    const csv = await exportOf(world.server);
    await phone.app.journal.deleteEntry(id);
    await phone.sync();
    expect(
      await importEruptions(
        world.server.store,
        fileOf(csv + csv.split('\n')[1]),
      ),
    ).toEqual(summary({present: 1, skipped: 1}));
    expect(await world.server.entries()).toEqual([]);
  });
}

describe('on SQLite', () => importTests(async () => ({})));
describeOnPostgres('on PostgreSQL', newUrl =>
  importTests(async () => ({databaseUrl: await newUrl()})),
);

test('a long file is saved in short commits, and resumes after a fault', async () => {
  const server = await createTestServer();
  await expect(
    importEruptions(server.store, fileOf(`${longFile(2500)}"Daisy`)),
  ).rejects.toThrow(/line 2502 .* after saving 2000 rows/);
  expect(await importEruptions(server.store, fileOf(longFile(2500)))).toEqual(
    summary({added: 500, present: 2000}),
  );
  const commits = await server.store.db
    .selectFrom('entries')
    .select(({fn}) => fn.countAll().as('rows'))
    .groupBy('stamp')
    .orderBy('stamp')
    .execute();
  expect(commits.map(({rows}) => rows)).toEqual([1000, 1000, 500]);
  await server.close();
});

testOnRecords('every real file imports', async () => {
  const server = await createTestServer();
  expect(
    await importGeysers(server.store, recordPath('geysers-2019.json')),
  ).toMatchObject({skipped: 27});
  expect(await readGeysers(server.store.db)).toHaveLength(402);
  expect(
    await importPredictions(server.store, recordPath('predictions-2019.json')),
  ).toEqual(summary({added: 18, skipped: 20}));
  const causes: string[] = [];
  for (const [name, counts] of Object.entries({
    'old-faithful-crowd-2023-06.tsv': {added: 367},
    'old-faithful-1992-1993.tsv': {added: 4875},
    'old-faithful-typed-durations.tsv': {added: 435},
    'daisy-2009-2019.tsv': {added: 17967},
    'beehive-2011-2019.tsv': {added: 7684},
    'latest-entries-2019.json': {added: 430, skipped: 20},
  })) {
    const onSkip = (_place: string, cause: string) => causes.push(cause);
    expect(
      await importEruptions(server.store, recordPath(`eruptions/${name}`), {
        onSkip,
      }),
    ).toEqual(summary(counts));
  }
  expect(causes).toEqual(
    Array(20).fill(expect.stringContaining('not in the catalogue')),
  );
  await server.close();
});
