import i18next, {t} from 'i18next';

import {type KeepReason, PROTECTED_ERUPTIONS} from '../../rules/storage';

// Decimal, as the phones' own storage settings count.
const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

const formatCount = (count: number): string =>
  count.toLocaleString(i18next.language);

/** Anything at all is at least 1 KB. */
const kilobytesOf = (bytes: number): number =>
  bytes > 0 ? Math.max(1, Math.round(bytes / KILOBYTE)) : 0;

/** The sum of the sizes as they are shown, so that a column of them adds up. */
export const shownSizeOf = (months: {sizeBytes: number}[]): number =>
  KILOBYTE *
  months.reduce((sum, {sizeBytes}) => sum + kilobytesOf(sizeBytes), 0);

/** "320 KB", "1.24 MB" or "11.4 MB". */
export function formatSize(bytes: number): string {
  const kilobytes = kilobytesOf(bytes);
  return kilobytes < MEGABYTE / KILOBYTE
    ? t('dataManager.size.kilobytes', {size: formatCount(kilobytes)})
    : t('dataManager.size.megabytes', {
        size: formatCount(Number((bytes / MEGABYTE).toPrecision(3))),
      });
}

export function keepReasonWords(
  reason: KeepReason,
  nameOf: (geyserId: string) => string,
): string {
  switch (reason.kind) {
    case 'recent':
      return t('dataManager.keptFor.recent');
    case 'uploads':
      return t('queue.waiting', {count: reason.count});
    case 'favourite':
      return t('dataManager.keptFor.favourite', {
        geyser: nameOf(reason.geyserId),
        eruptions: PROTECTED_ERUPTIONS,
      });
  }
}
