import type {Eruption} from '../models/eruption';

/** Before today, and whole park days, so that no day of the first download is partial. */
export const RECENT_DAYS = 7;
/** How far back it goes for slow geysers, whose recent days cannot give their prediction. */
export const BASIS_DAYS = 30;

/** The standard prediction takes 10. The spare ones cover an eruption whose reports straddle the edge. */
const ENOUGH_MAJORS = 12;
/** For most geysers, the latest so many reports settle the question. */
export const TELLING_REPORTS = 2 * ENOUGH_MAJORS;

export const hasEnoughMajors = (eruptions: Eruption[]): boolean =>
  eruptions.filter(({type}) => type === 'major').length >= ENOUGH_MAJORS;
