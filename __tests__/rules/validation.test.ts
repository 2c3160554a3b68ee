import type {EntryFields} from '../../models/entry';
import {DAY, MINUTE, SECOND} from '../../models/time';
import {providerOf} from '../../rules/links';
import {checkNewEntry} from '../../rules/validation';

const NOW = Date.parse('2026-07-15T18:00Z');
const LINK = 'https://youtu.be/a';
const check = (fields: Partial<EntryFields>) =>
  checkNewEntry(
    {
      geyserId: 'grand',
      kind: 'eruption',
      time: NOW,
      uncertaintyMin: 0,
      type: null,
      durationSec: null,
      text: null,
      attachments: [],
      ...fields,
    },
    NOW,
    NOW,
  ).map(({field, code}) => `${field}: ${code}`);

test.each<[Partial<EntryFields>, string?]>([
  [{time: NOW + 5 * MINUTE}],
  [{time: NOW + 5 * MINUTE + SECOND}, 'time: time_in_future'],
  [{time: NOW - 30 * DAY}],
  [{time: NOW - 30 * DAY - SECOND}, 'time: time_too_old'],
  [{durationSec: 1}],
  [{durationSec: 36000}],
  [{durationSec: 0}, 'durationSec: duration_range'],
  [{durationSec: 36001}, 'durationSec: duration_range'],
  [{durationSec: 1.5}, 'durationSec: duration_range'],
  [{durationSec: NaN}, 'durationSec: duration_range'],
  [{uncertaintyMin: 120}],
  [{uncertaintyMin: 121}, 'uncertaintyMin: uncertainty_range'],
  [{uncertaintyMin: -1}, 'uncertaintyMin: uncertainty_range'],
  [{geyserId: ''}, 'geyserId: geyser_required'],
  [{kind: 'note', text: ' \n'}, 'text: note_needs_text'],
  [{text: '🌋'.repeat(2000)}],
  [{text: 'a'.repeat(2001)}, 'text: text_too_long'],
  [{text: 'two\r\nlines\tand a tab'}],
  [{text: 'a\u0000b'}, 'text: text_has_control'],
  [{text: 'half \ud83c'}, 'text: text_has_control'],
  [{attachments: [...Array(5).fill(LINK), '']}],
  [{attachments: Array(6).fill(LINK)}, 'attachments: too_many_links'],
  [{attachments: ['', 'http://youtu.be/a']}, 'attachments.1: link_not_https'],
  [{attachments: ['https://example.com/a']}, 'attachments.0: link_host'],
])('entry rule %#', (fields, problem = undefined) => {
  expect(check(fields)).toEqual(problem ? [problem] : []);
});

test.each([
  ['https://www.youtube.com/watch?v=a', 'video'],
  ['HTTPS://VIMEO.COM/1', 'video'],
  ['https://live.staticflickr.com/1/a.jpg', 'photo'],
  ['https://photos.app.goo.gl/a', 'photo'],
  ['https://notyoutube.com/a', null],
  ['https://youtube.com.example.com/a', null],
  ['https://youtube.com@example.com/a', null],
  ['https://example.com\\@youtube.com/a', null],
  ['https://example.com/youtube.com', null],
  ['https://yоutube.com/a', null],
  ['https://youtube.com:8443/a', null],
  ['https://youtube.com/a\nhttps://example.com', null],
  ['https://google.com/a', null],
])('the link %s is %s', (link, provider) => {
  expect(providerOf(link)).toBe(provider);
});
