import {readEruptions} from '../../server/files/eruptions';
import {readGeysers} from '../../server/files/geysers';
import {readPredictions} from '../../server/files/predictions';
import type {ReadOptions} from '../../server/files/rows';
import {collect, scratchFiles} from './helpers';

const fileOf = scratchFiles();
const read = (content: string | Buffer, options?: ReadOptions) =>
  collect(readEruptions(fileOf(content), options));

const TIME = 1686686700;
const PLAIN = `geyser,time,duration,text\nDaisy,${TIME},3m43s,"Tall, café"\n`;
const DAISY = {
  id: null,
  isSimulated: false,
  geyser: 'Daisy',
  time: TIME * 1000,
  uncertaintyMin: 0,
  type: 'major',
  durationSec: 223,
  status: 'active',
  observer: '',
  text: 'Tall, café',
  attachments: [],
};
const RECORD = JSON.stringify({
  geyser: 'Daisy',
  time: TIME,
  durationSec: 223,
  comment: 'Tall, café',
  observer: null,
});

test.each(
  Object.entries({
    commas: PLAIN,
    semicolons: `geyser;time;duration;text\nDaisy;${TIME};3m43s;Tall, café`,
    tabs: `geyser\tie\ttime\tduration\ttext\nDaisy\t\t${TIME}\t3m43s\tTall, café\n`,
    'a byte-order mark and CRLF': `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`,
    'headings in words': PLAIN.replace(
      'geyser,time',
      '"GEYSER NAME", Eruption Time',
    ),
    'a title and empty rows': `"Summer log; geyser, by day\n\n${PLAIN.replace('\n', '\n,,,\n  \n')}\n\n`,
    'a date and a time column':
      'Date,Time,Geyser,Duration (s),Notes\n6/13/2023,14:05,Daisy,223,"Tall, café"',
    'a JSON list': `[${RECORD}]`,
    'a JSON answer': `\ufeff{"status": "success", "entries": [\n${RECORD}\n]}\n`,
  }),
)('reads a file with %s', async (_form, content) => {
  expect(await read(content)).toEqual({values: [DAISY], problems: []});
});

test('reads another encoding only when told to', async () => {
  const bytes = Buffer.from(PLAIN, 'latin1');
  await expect(read(bytes)).rejects.toThrow('--encoding windows-1252');
  expect((await read(bytes, {encoding: 'windows-1252'})).values).toEqual([
    DAISY,
  ]);
});

test.each([
  ['ie', {type: 'in_progress'}],
  ['min', {type: 'minor'}],
  ['maj', {}],
  ['ns', {uncertaintyMin: 1}],
  ['A', {uncertaintyMin: 10}],
  ['q', {status: 'flagged'}],
  ['wc', {}],
  ['associated_primaryID', {}],
])('the column %s gives %j', async (flag, fields) => {
  const {values} = await read(
    PLAIN.replace('geyser', `${flag},geyser`).replace('Daisy', '1,Daisy'),
  );
  expect(values).toEqual([{...DAISY, ...fields}]);
});

test('keeps a bound, an unclear or an impossible duration as text', async () => {
  const rows = ['&gt;4m,240,Windy', '4,,', '41 hours,147600,', ',0,'].map(
    cells => `Daisy,${TIME},${cells}`,
  );
  const {values} = await read(
    ['geyser,time,duration,durationSec,text', ...rows].join('\n'),
  );
  expect(values.map(({durationSec, text}) => [durationSec, text])).toEqual([
    [null, 'Windy\nDuration: >4m'],
    [null, 'Duration: 4'],
    [null, 'Duration: 41 hours'],
    [null, 'Duration: 0 s'],
  ]);
});

test('names the line and cause of each bad row, and reads on', async () => {
  const {values, problems} = await read(
    [
      'Title',
      'geyser,time,type,text',
      `Daisy,${TIME},,"two`,
      'lines"',
      '',
      'Daisy,06/01/2023 14:05,,',
      `Daisy,${TIME},huge,`,
      `,${TIME},,`,
      `Daisy,${TIME},,tall, loud`,
      `Daisy,${TIME},,\u001b[2J`,
      `Daisy,${TIME},,"stray`,
      `Grand,${TIME},,12"`,
      `Daisy,${TIME},MINOR,5" of snow`,
    ].join('\r\n'),
  );
  expect(problems).toEqual(
    [
      /^line 6: .*ambiguous/,
      /^line 7: The type "huge"/,
      /^line 8: .*name is missing/,
      /^line 9: .*more cells/,
      /^line 10: .*control/,
      /^line 11 to 12: .*quotation mark/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
  expect(values.map(({text}) => text)).toEqual(['two\r\nlines', '5" of snow']);
});

test('names the line of a bad JSON record', async () => {
  const {problems} = await read(`[\n${RECORD},\n{\n"geyser": "Daisy"\n},\n4]`);
  expect(problems).toEqual([
    'line 3, record 2: The time is missing.',
    'line 6, record 3: This is not a JSON object.',
  ]);
});

test.each([
  ['', 'empty'],
  ['geyser,when\nDaisy,1', 'Missing: time'],
  ['geyser,time,Time\n', 'two columns named "time"'],
  [`${PLAIN}Daisy,${TIME},,"open\nDaisy,${TIME},,\n`, 'line 3 does not end'],
  [`[${RECORD},\n{"gey`, 'line 2, after record 1'],
  ['{"geysers": [{}]}', 'no rows under "entries"'],
])('refuses the whole of %j', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('reads geysers into their basins, and skips those not in the park', async () => {
  const {values, problems} = await collect(
    readGeysers(
      fileOf(
        'Name;Group Name;Latitude;Longitude\nPenta;Common UGB Geysers;44,466;−110,836\nNowhere;;0;0\nAbroad;;64.3;-20.3',
      ),
    ),
  );
  expect(values).toEqual([
    {name: 'Penta', area: 'Upper Geyser Basin', lat: 44.466, lon: -110.836},
  ]);
  expect(problems).toEqual([
    expect.stringMatching(/^line 3: .*0,0/),
    expect.stringMatching(/^line 4: .*outside the park/),
  ]);
});

test("reads only the park service's predictions, and no reversed window", async () => {
  const rows = [
    'NPS,Grand,2023-06-13,14:05,13:05,15:05',
    'app,Grand,2023-06-13,14:05,13:05,15:05',
    'nps,Grand,2023-06-13,14:05,15:05,13:05',
  ];
  const {values, problems} = await collect(
    readPredictions(
      fileOf(['source,geyser,date,time,from,to', ...rows].join('\n')),
    ),
  );
  expect(values).toEqual([
    {
      geyser: 'Grand',
      windowStart: (TIME - 3600) * 1000,
      centre: TIME * 1000,
      windowEnd: (TIME + 3600) * 1000,
      computedAt: null,
    },
  ]);
  expect(problems).toEqual([
    expect.stringMatching(/^line 3: .*not by the park/),
    expect.stringMatching(/^line 4: .*between/),
  ]);
});
