import type {Answer, Request} from '../support/transport';
import {
  NO_SIGNAL,
  PORTAL_PAGE,
  refusalAnswer,
  TIMED_OUT,
} from '../support/transport';
import type {Random} from '../support/random';

interface Flight {
  request: Request;
  /** Set once the server has dealt with it. */
  answer?: Answer;
  resolve(answer: Answer): void;
  reject(error: Error): void;
}

/** Holds every request and answer until the simulation moves it, so that a seed fixes the whole order. */
export class Network {
  readonly flights: Flight[] = [];
  /** Requests that their senders gave up on, or repeats, which can still arrive at any time. */
  readonly ghosts: Request[] = [];
  faultRate = 0;
  private readonly random: Random;
  private readonly deliver: (request: Request) => Promise<Answer>;

  constructor(random: Random, deliver: (request: Request) => Promise<Answer>) {
    this.random = random;
    this.deliver = deliver;
  }

  readonly send = (request: Request) =>
    new Promise<Answer>((resolve, reject) => {
      this.flights.push({request, resolve, reject});
    });

  /** Moves one request to the server, or one answer to its phone. */
  async advance() {
    const [flight] = this.flights.splice(
      this.random.below(this.flights.length),
      1,
    );
    if (!flight) {
      return;
    }
    const isFaulty = this.random.chance(this.faultRate);
    if (flight.answer) {
      return isFaulty
        ? this.spoilAnswer(flight, flight.answer)
        : flight.resolve(flight.answer);
    }
    if (isFaulty && this.random.chance(0.7)) {
      return this.spoilRequest(flight);
    }
    if (isFaulty) {
      this.ghosts.push(flight.request);
    }
    this.flights.push({...flight, answer: await this.deliver(flight.request)});
  }

  async deliverGhost() {
    const [request] = this.ghosts.splice(
      this.random.below(this.ghosts.length),
      1,
    );
    if (request) {
      await this.deliver(request);
    }
  }

  private spoilRequest({request, resolve, reject}: Flight) {
    this.random.weighted([
      [3, () => reject(NO_SIGNAL)],
      [
        4,
        () => {
          this.ghosts.push(request);
          reject(TIMED_OUT);
        },
      ],
      [1, () => resolve(PORTAL_PAGE)],
      [1, () => resolve(refusalAnswer(500))],
      [1, () => resolve(refusalAnswer(429, {'retry-after': '20'}))],
    ])();
  }

  private spoilAnswer({resolve, reject}: Flight, answer: Answer) {
    const cut = answer.body.slice(0, this.random.below(answer.body.length));
    this.random.pick([
      () => reject(NO_SIGNAL),
      () => reject(TIMED_OUT),
      () => resolve({...answer, body: cut}),
      () => resolve({...answer, body: cut, cutBy: NO_SIGNAL}),
      () => resolve({...answer, body: cut.slice(0, cut.lastIndexOf('\n') + 1)}),
    ])();
  }
}
