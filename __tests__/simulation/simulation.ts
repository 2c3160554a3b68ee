import assert from 'node:assert/strict';
import {setImmediate as settle} from 'node:timers/promises';

import type {User} from '../../models/account';
import {DAY, HOUR, MINUTE, SECOND} from '../../models/time';
import {createRandom} from '../support/random';
import {createTestServer, type TestServer} from '../support/server';
import {networkOf, type Request, type Transport} from '../support/transport';
import {NOON, QUICK_PASSWORD, transportTo} from '../support/world';
import {Network} from './network';
import {UserRecord} from './record';
import {SimulatedPhone} from './simulatedPhone';
import {DEEDS, randomFields, type Scene} from './users';
import {
  checkAgainstRecord,
  checkPhone,
  readOutbox,
  readServer,
} from './verdict';

const STEPS = 260;
const CLOCK_ERRORS = [
  0,
  0,
  0,
  90 * SECOND,
  -4 * MINUTE,
  20 * MINUTE,
  2 * HOUR,
  -3 * DAY,
];

/** One seed's story: users act while everything fails, then the network heals and the outcome is judged. */
class Run implements Scene {
  readonly random;
  readonly record = new UserRecord();
  private readonly network: Network;
  private readonly phones: SimulatedPhone[] = [];
  private readonly users: User[] = [];
  private readonly everOnServer = new Set<string | null>();
  private readonly server: TestServer;
  private readonly toServer: Transport;
  private readonly clock: {time: number};

  constructor(seed: number, server: TestServer, clock: {time: number}) {
    this.server = server;
    this.clock = clock;
    this.toServer = transportTo(server);
    this.random = createRandom(seed);
    this.network = new Network(this.random, request => this.deliver(request));
  }

  readonly now = () => this.clock.time;

  async play() {
    await this.setUp();
    this.network.faultRate = this.random.pick([0.05, 0.15, 0.3]);
    for (let step = 0; step < STEPS; step++) {
      await this.step(this.random.pick(this.phones));
      await settle();
    }
    await this.heal();

    const stored = await readServer(this.server.store.db);
    const failed = await checkAgainstRecord(
      this.record,
      stored,
      this.everOnServer,
      this.phones,
    );
    for (const phone of this.phones) {
      await checkPhone(phone, stored, this.now());
    }
    assert.deepEqual(this.server.logged, []);
    const writes = [...this.record.entries.values()].flatMap(entry => [
      ...entry.versions.filter(({phone}) => phone >= 0),
      ...entry.comments,
      ...entry.reactions,
      ...entry.deletions,
    ]);
    return {writes: writes.length + this.record.feedback.length, failed};
  }

  close() {
    for (const phone of this.phones) {
      phone.killAfter(0);
      phone.device.driver.raw.close();
    }
  }

  private async deliver(request: Request) {
    // With so few entries, only a smaller page has several parts.
    const limit = this.random.pick([3, 8, 40]);
    const url = request.url.replace(/limit=\d+(?=&parts)/, `limit=${limit}`);
    const answer = await this.toServer({...request, url});
    if (request.method === 'POST') {
      const {entries, comments} = await readServer(this.server.store.db);
      [...entries.values(), ...comments].forEach(({text}) =>
        this.everOnServer.add(text),
      );
    }
    return answer;
  }

  private async setUp() {
    const {random, server} = this;
    for (let count = 0; count < 3; count++) {
      this.users.push((await server.createAccount({id: random.uuid()})).user);
    }
    const history = Array.from({length: 16}, () => {
      const {id: userId, fullName} = random.pick(this.users);
      const fields = randomFields(
        this,
        this.now() - random.below(random.pick([3, 120]) * DAY),
      );
      const id = random.uuid();
      this.record.created(id, {phone: -1, userId, fields, wasInFuture: false});
      this.everOnServer.add(fields.text);
      return {...fields, id, authorId: userId, authorName: fullName};
    });
    await server.seedEntries(history);

    for (let index = 3 + random.below(2); this.phones.length < index;) {
      const clockError = random.pick(CLOCK_ERRORS);
      const phone = new SimulatedPhone(this.phones.length, {
        now: () => this.now() + clockError,
        newId: random.uuid,
        random: random.next,
        network: networkOf(this.network.send),
      });
      this.phones.push(phone);
      await phone.launch();
      // The first two share an account, so that edits clash.
      await this.finish(
        this.signIn(phone, this.users[Math.max(0, phone.index - 1)]),
      );
    }
  }

  private signIn(phone: SimulatedPhone, {email}: User) {
    return phone.app.account.signIn({email, password: QUICK_PASSWORD});
  }

  private async step(phone: SimulatedPhone) {
    const {random, network, clock} = this;
    if (phone.isDead) {
      return phone.launch();
    }
    const ignoreFailure = (work: Promise<void>) =>
      void work.catch(() => undefined);
    const act = async () => {
      if (phone.userId) {
        await random
          .weighted(DEEDS)(this, phone, phone.userId)
          .catch(error => {
            if (!phone.isDead) {
              throw error;
            }
          });
      }
    };
    await random.weighted<() => unknown>([
      [110, () => network.advance()],
      [60, act],
      [22, () => void phone.app.sync.run()],
      [5, () => network.deliverGhost()],
      [8, () => (clock.time += random.below(3 * MINUTE))],
      [0.3, () => (clock.time += 12 * DAY)],
      [3, () => phone.device.online.set(random.chance(0.7))],
      [2, () => phone.launch()],
      [3, () => phone.killAfter(1 + random.below(40))],
      [4, () => ignoreFailure(this.signIn(phone, random.pick(this.users)))],
      [1, () => ignoreFailure(phone.app.account.signOut())],
      [0.5, () => this.server.expireSessions()],
    ])();
  }

  /** Runs the network until this work is done. */
  private async finish(work: Promise<void>) {
    let isDone = false;
    const done = work.finally(() => (isDone = true));
    for (let moves = 0; !isDone; moves++) {
      assert.ok(moves < 1000, 'A sync never ends');
      await settle();
      await this.network.advance();
    }
    await done;
  }

  /** Every user returns to each phone that still has work of theirs, and then all phones catch up. */
  private async heal() {
    const {network} = this;
    network.faultRate = 0;
    this.clock.time += MINUTE;
    for (const phone of this.phones) {
      phone.device.online.set(true);
      await phone.launch();
    }
    for (const phone of this.phones) {
      const outbox = await readOutbox(phone);
      const owners = this.users.filter(({id}) =>
        outbox.some(({userId}) => userId === id),
      );
      for (const user of owners.length > 0 ? owners : [this.users[0]]) {
        await this.finish(this.signIn(phone, user));
        await this.finish(phone.app.sync.run());
      }
    }
    while (network.flights.length + network.ghosts.length > 0) {
      await network.advance();
      await network.deliverGhost();
    }
    for (const phone of this.phones) {
      await this.finish(phone.app.sync.run());
      assert.equal(phone.app.sync.status.getState().trouble, null);
    }
  }
}

export async function createSimulation({idempotency = true} = {}) {
  const clock = {time: NOON};
  const server = await createTestServer({now: () => clock.time});
  return {
    /** Rejects with the first fault found. */
    async run(seed: number) {
      clock.time = NOON;
      await server.reset();
      server.standIn.set({idempotency});
      const run = new Run(seed, server, clock);
      return run.play().finally(() => run.close());
    },
    close: () => server.close(),
  };
}
