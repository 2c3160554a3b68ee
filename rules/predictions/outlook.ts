import type {
  GeyserForecast,
  Outlook,
  Phase,
  Phased,
} from '../../models/forecast';
import type {Estimate} from '../../models/prediction';
import type {Instant} from '../../models/time';
import {rollOn} from './adjusted';
import {foretoldSpan, withoutRevised} from './park';

export const isLive = ({phase}: {phase: Phase}): boolean =>
  phase === 'ahead' || phase === 'due';

function phased<Kind extends Estimate>(
  estimate: Kind,
  now: Instant,
  hasErupted = false,
): Phased<Kind> {
  const byClock: Phase =
    now > estimate.windowEnd
      ? 'passed'
      : now < estimate.windowStart
        ? 'ahead'
        : 'due';
  return {...estimate, phase: hasErupted ? 'erupted' : byClock};
}

export const liveAdjusted = ({
  adjusted,
}: Pick<Outlook, 'adjusted'>): Exclude<Outlook['adjusted'], 'too_old'> =>
  adjusted === 'too_old' ? null : adjusted;

/** The park's while it is live, then the standard one unless the adjusted one is the better guide. */
function chooseNext(
  estimates: Pick<Outlook, 'park' | 'standard' | 'adjusted'>,
  isStandardClearlyWorse: boolean,
): Outlook['next'] {
  const {standard} = estimates;
  const park = estimates.park.find(isLive);
  const adjusted = liveAdjusted(estimates);
  if (park) {
    return {method: 'park', estimate: park};
  }
  if (standard && isLive(standard) && !(adjusted && isStandardClearlyWorse)) {
    return {method: 'standard', estimate: standard};
  }
  return adjusted && {method: 'adjusted', estimate: adjusted};
}

/** It is cheap, so that screens can call it on each tick of the clock. */
export function outlookAt(forecast: GeyserForecast, now: Instant): Outlook {
  const {geyserId, computedAt, lastEruption, standard, adjusted} = forecast;
  const lastTime = lastEruption?.time ?? -Infinity;
  const rolled = adjusted && rollOn(adjusted, now);
  const estimates = {
    park: withoutRevised(forecast.park).map(park =>
      phased(park, now, lastTime >= foretoldSpan(park, forecast).from),
    ),
    standard: standard && phased(standard, now, forecast.isStandardOvertaken),
    adjusted: rolled ? phased(rolled, now) : adjusted && ('too_old' as const),
  };
  return {
    geyserId,
    computedAt,
    lastEruption,
    ...estimates,
    next: chooseNext(estimates, forecast.isStandardClearlyWorse),
  };
}
