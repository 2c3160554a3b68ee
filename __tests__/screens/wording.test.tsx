import {t} from 'i18next';
import * as localize from 'react-native-localize';

import {
  formatDuration,
  formatFromNow,
  formatLength,
  formatMoment,
} from '../../components/common/formatTime';
import {DAY, HOUR, MINUTE, SECOND} from '../../models/time';
import {startTranslation} from '../../translation';
import {en} from '../../translation/resources/en';

const NOON = Date.parse('2023-06-15T12:00:00-06:00');

beforeEach(() => startTranslation({}));

it('cuts times to the minute and never rounds them up', () => {
  expect(formatMoment(NOON - SECOND, NOON)).toBe('11:59');
  expect(formatLength(HOUR - 1)).toBe('59 min');
  expect(formatLength(26 * HOUR + 5 * MINUTE)).toBe('26 h 5 min');
  expect(formatLength(3 * DAY + 4.9 * HOUR)).toBe('3 d 4 h');
  expect([45, 120, 125, 4215].map(formatDuration)).toEqual([
    '45 s',
    '2 min',
    '2 min 5 s',
    '1 h 10 min',
  ]);
});

it('names the day of any moment that is not today', () => {
  expect(
    [1, 3, 365].map(days => formatMoment(NOON - days * DAY, NOON)),
  ).toEqual(['Yesterday 12:00', 'Jun 12 12:00', 'Wed, Jun 15, 2022 12:00']);
});

it('counts down as the clock reads', () => {
  const now = NOON + 50 * SECOND;
  expect(formatFromNow(NOON + 25 * MINUTE, now)).toBe('in 25 min');
  expect(formatFromNow(NOON, now)).toBe('now');
  expect(formatFromNow(NOON - HOUR, now)).toBe('1 h ago');
});

it('uses another language when the phone prefers it', () => {
  jest
    .spyOn(localize, 'findBestLanguageTag')
    .mockReturnValueOnce({languageTag: 'de', isRTL: false});
  startTranslation({de: {...en, common: {...en.common, cancel: 'Abbrechen'}}});
  expect(t('common.cancel')).toBe('Abbrechen');
});

it('has plurals on an engine without Intl.PluralRules, as Hermes is', () => {
  const builtIn = Intl.PluralRules;
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.isolateModules(() => {
    jest.requireActual('../../translation').startTranslation({});
    expect(new Intl.PluralRules('pl').select(3)).toBe('few');
    expect(
      [1, 2].map(count =>
        jest.requireActual('i18next').t('activity.eruptions', {count}),
      ),
    ).toEqual(['1 eruption', '2 eruptions']);
  });
  Object.assign(Intl, {PluralRules: builtIn});
});
