import {median} from 'simple-statistics';

import type {Eruption, SpacedEruption} from '../models/eruption';
import type {Report} from '../models/report';
import {type Instant, MINUTE, SECOND, type Span} from '../models/time';
import {byTime} from './timeOrder';

const AGREE_WITHIN = 2 * MINUTE;
/** An eruption found under way ranks with a start that is known to about this many minutes. */
const UNSEEN_START_MIN = 5.5;
const GAPS_TO_JUDGE_DURATIONS = 3;

/** The reports of one eruption. The first is the most precise, and the others agree with it. */
type Group = Report[];

export const hasSeenStart = ({type}: Pick<Report, 'type'>): boolean =>
  type !== 'in_progress' && type !== 'start_unknown';

const vagueness = (report: Report): number =>
  report.uncertaintyMin + (hasSeenStart(report) ? 0 : UNSEEN_START_MIN);

const bestFirst = (a: Report, b: Report): number =>
  Number(hasSeenStart(b)) - Number(hasSeenStart(a)) ||
  a.uncertaintyMin - b.uncertaintyMin ||
  a.time - b.time;

const hasSameObserver = (group: Group, {authorId}: Report): boolean =>
  authorId !== null && group.some(other => other.authorId === authorId);

/** The median time between starts. A duration beyond it is a forgotten stopwatch. */
function longestBelievableDuration(reports: readonly Report[]): number {
  const starts = reports.filter(hasSeenStart);
  const gaps = starts
    .slice(1)
    .map((report, index) => report.time - starts[index].time)
    .filter(gap => gap > AGREE_WITHIN);
  return gaps.length < GAPS_TO_JUDGE_DURATIONS ? Infinity : median(gaps);
}

/** Groups reports that are in time order. Each group sits at the place of its first report. */
function groupReports(reports: readonly Report[]): (Group | undefined)[] {
  const groups = new Array<Group | undefined>(reports.length).fill(undefined);
  let longestDuration: number | undefined;

  const isDuring = (sighting: Report, timed: Report): boolean => {
    const duration = (timed.durationSec ?? 0) * SECOND;
    return (
      !hasSeenStart(sighting) &&
      sighting.time >= timed.time &&
      sighting.time <= timed.time + duration &&
      duration < (longestDuration ??= longestBelievableDuration(reports))
    );
  };

  /** Infinity when the report cannot be of that eruption. */
  const distance = (report: Report, group: Group | undefined): number => {
    if (!group) {
      return Infinity;
    }
    const apart = Math.abs(report.time - group[0].time);
    const slack = (report.uncertaintyMin + group[0].uncertaintyMin) * MINUTE;
    const agrees =
      apart <= AGREE_WITHIN + slack ||
      (vagueness(report) > 0 &&
        group.some(
          other => isDuring(report, other) || isDuring(other, report),
        ));
    return agrees && !hasSameObserver(group, report) ? apart : Infinity;
  };

  const place = (index: number, before?: Group, after?: Group): Group => {
    const report = reports[index];
    const toBefore = distance(report, before);
    const toAfter = distance(report, after);
    const nearest = toAfter < toBefore ? after : before;
    if (nearest && Math.min(toBefore, toAfter) < Infinity) {
      nearest.push(report);
      return nearest;
    }
    return (groups[index] = [report]);
  };

  const neighbour = (index: number, step: 1 | -1): Group | undefined => {
    let at = index + step;
    while (at >= 0 && at < groups.length && !groups[at]) {
      at += step;
    }
    return groups[at];
  };

  // Exact reports go first, so that a vague one finds the eruptions in place and can join only one.
  const vague: number[] = [];
  let latest: Group | undefined;
  reports.forEach((report, index) => {
    if (vagueness(report) > 0) {
      vague.push(index);
    } else {
      latest = place(index, latest);
    }
  });
  vague
    .sort((a, b) => vagueness(reports[a]) - vagueness(reports[b]) || a - b)
    .forEach(index => place(index, neighbour(index, -1), neighbour(index, 1)));
  return groups;
}

function eruptionOf(group: Group): Eruption {
  const [best] = group.length > 1 ? group.sort(bestFirst) : group;
  return {
    time: best.time,
    uncertaintyMin: best.uncertaintyMin,
    type: best.type ?? 'major',
    durationSec:
      best.durationSec ??
      group.find(report => report.durationSec !== null)?.durationSec ??
      null,
    reportIds: group.map(report => report.id),
  };
}

/**
 * Turns one geyser's reports, in any order, into its eruptions, oldest first.
 * Reports are one eruption when their observers differ or are unknown, and their times agree within
 * 2 minutes plus their uncertainties or one seen in progress falls inside the other's duration.
 */
export function mergeReports(reports: readonly Report[]): Eruption[] {
  const counted = reports.filter(({status}) => status !== 'hidden');
  return groupReports(counted.sort(byTime))
    .filter(group => group !== undefined)
    .map(eruptionOf)
    .sort((a, b) => a.time - b.time);
}

/** Whether the phone holds all the time between two instants. `held` must be joined. */
export const isHeldBetween = (
  held: readonly Span[],
  from: Instant,
  to: Instant,
): boolean => held.some(span => span.from <= from && to < span.to);

/** Adds each eruption's distance from the one before. None spans time outside `held`. */
export function withIntervals(
  eruptions: readonly Eruption[],
  held: readonly Span[],
): SpacedEruption[] {
  return eruptions.map((eruption, index) => {
    const previous = eruptions[index - 1];
    const sincePrevious =
      previous && isHeldBetween(held, previous.time, eruption.time)
        ? eruption.time - previous.time
        : null;
    const bothSeen =
      previous && hasSeenStart(previous) && hasSeenStart(eruption);
    return {
      ...eruption,
      sincePrevious,
      interval: bothSeen ? sincePrevious : null,
    };
  });
}
