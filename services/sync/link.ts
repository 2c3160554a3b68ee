import {Mutex} from 'async-mutex';
import type {StoreApi} from 'zustand/vanilla';

import type {AnswerHead} from '../../models/pages';
import {HOUR, type Instant, MINUTE} from '../../models/time';
import type {Credentials, Session} from '../account/session';
import {ApiRefusal, type ApiRequest} from '../api/client';
import {describeProblem} from '../refusal';
import type {SyncStatus} from './status';

const TOLERATED_SKEW = 2 * MINUTE;
const LONGEST_PAUSE = HOUR;
const SMALLEST_SHARE = 1 / 64;

/** The phone's line to the server for everything that fills the mirror. */
export class Link {
  private readonly turns = new Mutex();
  private waiting = 0;
  private pausedUntil: Instant = 0;
  private serverAhead = 0;
  private share = 1;
  private readonly session: Session;
  private readonly status: StoreApi<SyncStatus>;
  private readonly now: () => Instant;

  constructor(
    session: Session,
    status: StoreApi<SyncStatus>,
    now: () => Instant,
  ) {
    this.session = session;
    this.status = status;
    this.now = now;
  }

  /** Asking and storing happen in turns, so that answers are stored in the order the server read them. */
  async inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    this.waiting++;
    return this.turns.runExclusive(() => {
      this.waiting--;
      return work();
    });
  }

  get isWanted(): boolean {
    return this.waiting > 0;
  }

  /** What is left of the server's `Retry-After`. */
  get pause(): number {
    const left = this.pausedUntil - this.now();
    // More than the longest pause means that the phone's clock was set back.
    return left > 0 && left <= LONGEST_PAUSE ? left : 0;
  }

  /** The server's clock, as of its last answer. */
  serverNow(): Instant {
    return this.now() + this.serverAhead;
  }

  /** How many of `most` rows to send or ask for. It shrinks after a time-out, so that a weak signal still gets somewhere. */
  portionOf(most: number): number {
    return Math.ceil(most * this.share);
  }

  async request<Answer extends AnswerHead>(
    credentials: Credentials | null,
    request: ApiRequest<Answer>,
  ): Promise<Answer> {
    if (this.pause > 0) {
      throw new ApiRefusal(describeProblem({code: 'too_many_attempts'}), {
        status: 429,
        retryAfter: this.pause,
        isOversized: false,
      });
    }
    const sentAt = this.now();
    const {onPart} = request;
    try {
      const answer = await this.session.request<Answer>(credentials, {
        ...request,
        params: {...request.params, format: 'packed'},
        onPart:
          onPart &&
          (part => {
            this.noteServerTime(part.serverTime, sentAt);
            return onPart(part);
          }),
      });
      this.noteServerTime(answer.serverTime, sentAt);
      return answer;
    } catch (error) {
      if (error instanceof ApiRefusal) {
        const {retryAfter, isOversized} = error.failure;
        this.pausedUntil = this.now() + Math.min(retryAfter, LONGEST_PAUSE);
        this.share = Math.max(
          SMALLEST_SHARE,
          this.share / (isOversized ? 4 : 1),
        );
      }
      throw error;
    }
  }

  /** Call after a whole sync has gone well. */
  widen(): void {
    this.share = Math.min(1, this.share * 2);
  }

  private noteServerTime(serverTime: Instant, sentAt: Instant): void {
    // The server read its clock at some moment during the request, so a slow answer is no skew.
    const phoneTime = Math.min(Math.max(serverTime, sentAt), this.now());
    this.serverAhead = serverTime - phoneTime;
    const isOff = Math.abs(this.serverAhead) > TOLERATED_SKEW;
    this.status.setState({clockSkew: isOff ? -this.serverAhead : 0});
  }
}
