import type {Reading} from '../../models/location';
import {loadSettings, SETTINGS_KEY} from '../../services/settings';
import {refreshSunPosition} from '../../services/settings/sunPosition';
import {createDevice} from '../support/phone';

async function openWith(stored?: string) {
  const {keyValues} = createDevice();
  if (stored !== undefined) {
    await keyValues.setItem(SETTINGS_KEY, stored);
  }
  const settings = await loadSettings(keyValues);
  const reopen = async () => (await loadSettings(keyValues)).store.getState();
  return {keyValues, settings, reopen};
}

test('a new install has the defaults', async () => {
  const {settings} = await openWith();
  expect(settings.store.getState()).toMatchObject({
    onboarded: false,
    theme: 'auto',
    nightStart: '20:00',
    nightEnd: '06:00',
    analyticsOn: true,
    crashOn: true,
    reminderOn: false,
  });
});

test('changes apply at once and outlast a restart', async () => {
  const {settings, reopen} = await openWith();
  const saves = [
    settings.update({analyticsOn: false}),
    settings.update({theme: 'dark'}),
  ];
  expect(settings.store.getState().analyticsOn).toBe(false);
  await Promise.all(saves);
  expect(await reopen()).toMatchObject({analyticsOn: false, theme: 'dark'});
});

test('a missing, damaged or unknown key costs no other', async () => {
  const {settings} = await openWith(
    JSON.stringify({
      theme: 'dark',
      nightStart: '25:00',
      crashOn: false,
      later: 1,
    }),
  );
  expect(settings.store.getState()).toMatchObject({
    theme: 'dark',
    nightStart: '20:00',
    nightEnd: '06:00',
    crashOn: false,
  });
});

test.each([
  '',
  '{"analyticsOn":fal',
  'null',
  '[]',
  '{"analyticsOn":"false","crashOn":null}',
])('the damaged value %j leaves both reports off', async stored => {
  const {settings} = await openWith(stored);
  expect(settings.store.getState()).toMatchObject({
    analyticsOn: false,
    crashOn: false,
  });
});

test('a full disk is reported, and the opt-out still holds', async () => {
  const {keyValues, settings, reopen} = await openWith();
  jest.spyOn(keyValues, 'setItem').mockRejectedValueOnce(new Error('full'));
  await expect(settings.update({crashOn: false})).rejects.toThrow('full');
  expect(settings.store.getState().crashOn).toBe(false);
  await settings.update({theme: 'light'});
  expect((await reopen()).crashOn).toBe(false);
});

test('the sun position is kept rounded, outlasts a missed fix, and goes with the permission', async () => {
  const {settings, reopen} = await openWith();
  const after = async (reading: Reading) => {
    await refreshSunPosition(settings, async () => reading);
    return (await reopen()).sunPosition;
  };
  const fix = {lat: 44.46046, lon: -110.82815, accuracyM: 5, time: 0};
  expect(await after({fix})).toEqual({lat: 44.5, lon: -110.8});
  expect(await after({failure: 'no_answer'})).toEqual({lat: 44.5, lon: -110.8});
  expect(await after({failure: 'blocked'})).toBeNull();
});
