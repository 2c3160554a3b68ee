import {Changes} from '../../services/changes';
import {Database} from '../../services/database/database';
import {migrate, MIGRATIONS} from '../../services/database/migrations';
import {NOON, worldForEachTest} from '../support/world';

const t = worldForEachTest();
const version = () =>
  t.phone.device.driver.raw.pragma('user_version', {simple: true});
const migrateWith = (step: string) =>
  migrate(new Database(t.phone.device.driver, new Changes()), [
    ...MIGRATIONS,
    step,
  ]);

test('pending writes and a running stopwatch survive a migration, and one that fails halfway', async () => {
  await t.phone.log({text: 'unsent'});
  t.phone.app.logging.capture();
  await t.phone.app.logging.written();
  const running = t.phone.app.logging.store.getState();
  const addColumn = 'ALTER TABLE outbox ADD COLUMN note TEXT;';

  await expect(
    migrateWith(`${addColumn} DELETE FROM outbox; SELECT no_such_column;`),
  ).rejects.toThrow();
  expect(version()).toBe(MIGRATIONS.length);
  await migrateWith(addColumn);
  expect(version()).toBe(MIGRATIONS.length + 1);

  // This release stands in for the later one that would know the new step.
  t.phone.device.driver.raw.pragma(`user_version = ${MIGRATIONS.length}`);
  await t.phone.restart();
  expect(t.phone.app.logging.store.getState()).toEqual(running);
  expect(JSON.stringify(running)).toContain(`${NOON}`);
  await t.phone.sync();
  expect(await t.world.server.entries()).toMatchObject([{text: 'unsent'}]);
});

test('a database from a newer release is refused untouched', async () => {
  await t.phone.log();
  await migrateWith('CREATE TABLE later (id);');
  await expect(t.phone.restart()).rejects.toThrow('newer version');
  expect(
    t.phone.device.driver.raw
      .prepare('SELECT count(*) FROM outbox')
      .pluck()
      .get(),
  ).toBe(1);
});
