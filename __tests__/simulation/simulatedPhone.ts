import type {ParkMonth} from '../../models/time';
import {type CoreServices, createCore} from '../../services/createCore';
import type {Ports, SqlDriver} from '../../services/ports';
import {createDevice, type Device} from '../support/phone';

/** The app's real storage and sync code on a device where it can be killed between any two statements. */
export class SimulatedPhone {
  readonly index: number;
  readonly device: Device;
  app!: CoreServices;
  /** Months that the user deleted and has not asked for since. */
  readonly deletedMonths = new Set<ParkMonth>();
  private life = {statementsLeft: Infinity};

  constructor(index: number, ports: Partial<Ports>) {
    this.index = index;
    this.device = createDevice(ports);
  }

  get isDead() {
    return this.life.statementsLeft <= 0;
  }

  get userId() {
    return this.app.account.session.getState().user?.id;
  }

  killAfter(statements: number) {
    this.life.statementsLeft = statements;
  }

  async launch() {
    const {driver, secrets} = this.device;
    this.killAfter(0);
    if (driver.raw.inTransaction) {
      driver.raw.exec('ROLLBACK');
    }
    const life = (this.life = {statementsLeft: Infinity});
    const mortal =
      <Args extends unknown[], Result>(
        call: (...args: Args) => Promise<Result>,
      ) =>
      async (...args: Args) => {
        if (life.statementsLeft <= 0) {
          throw new Error('The app was killed');
        }
        life.statementsLeft--;
        return call(...args);
      };
    this.app = await createCore({
      ...this.device,
      driver: {
        ...driver,
        exec: mortal(driver.exec),
        run: mortal(driver.run),
        all: mortal(driver.all) as SqlDriver['all'],
      },
      secrets: {
        ...secrets,
        write: mortal(secrets.write),
        clear: mortal(secrets.clear),
      },
    });
  }
}
