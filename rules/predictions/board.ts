import type {Outlook, Phased} from '../../models/forecast';
import type {Estimate, Prediction} from '../../models/prediction';
import type {Instant, Span} from '../../models/time';
import {contains} from '../spans';
import {isLive, liveAdjusted} from './outlook';
import {STANDARD} from './standard';

/** What today, or a day to come, has in store. Each list has its most useful rows first. */
export interface Board {
  park: Phased<Prediction>[];
  app: Outlook[];
  /** Reported lately, but too seldom for a prediction. */
  tooFew: Outlook[];
}

const touches = (day: Span, estimate: Estimate | null): boolean =>
  estimate !== null &&
  estimate.windowStart < day.to &&
  estimate.windowEnd >= day.from;

/** The geyser's live predictions or, failing those, its latest one of that day. */
export function currentPark({park}: Outlook, day: Span): Phased<Prediction>[] {
  const live = park.filter(isLive);
  return live.length > 0
    ? live
    : park.filter(prediction => touches(day, prediction)).slice(-1);
}

/** Live ones soonest first, and then those that are over, latest first. */
const liveFirst = (a: Phased<Estimate>, b: Phased<Estimate>): number =>
  Number(isLive(b)) - Number(isLive(a)) ||
  (isLive(a) ? a.centre - b.centre : b.centre - a.centre);

const latestFirst = (a: Outlook, b: Outlook): number =>
  (b.lastEruption?.time ?? 0) - (a.lastEruption?.time ?? 0);

function appRows(outlooks: readonly Outlook[]): Outlook[] {
  return outlooks
    .flatMap(outlook => {
      const {standard} = outlook;
      if (!standard) {
        return [];
      }
      const guide = isLive(standard) ? standard : liveAdjusted(outlook);
      return {outlook, guide: guide ?? standard};
    })
    .sort((a, b) => liveFirst(a.guide, b.guide))
    .map(({outlook}) => outlook);
}

/** Today's board also has what falls after midnight, since that may be what is due next. */
export function boardFor(
  outlooks: readonly Outlook[],
  day: Span,
  now: Instant,
): Board {
  const park = outlooks
    .flatMap(outlook => currentPark(outlook, day))
    .sort(liveFirst);
  const app = appRows(outlooks);
  if (!contains(day, now)) {
    return {
      park: park.filter(prediction => touches(day, prediction)),
      app: app.filter(
        outlook =>
          touches(day, outlook.standard) || touches(day, liveAdjusted(outlook)),
      ),
      tooFew: [],
    };
  }
  const tooFew = outlooks.filter(
    ({standard, lastEruption}) =>
      !standard && lastEruption && now - lastEruption.time <= STANDARD.within,
  );
  return {park, app, tooFew: tooFew.sort(latestFirst)};
}
