import {t} from 'i18next';
import type {ReactElement} from 'react';

import type {ShownEntry} from '../../models/views';
import {entryIdOf} from '../../models/writes';
import {Banner} from '../common/Banner';
import {problemWords} from '../common/problemWords';
import {useLocalQuery} from '../common/useLocalQuery';
import {FailedNotice} from './FailedNotice';

/** Says why an entry is hidden or flagged, and why the server refused it or a change to it. */
export function EntryNotices({entry}: {entry: ShownEntry}): ReactElement {
  const refusal = useLocalQuery(['entryRefusal', entry.id], async ({queue}) => {
    const item = (await queue.list()).find(
      ({write, error}) =>
        error &&
        entryIdOf(write) === entry.id &&
        write.op !== 'comment' &&
        write.op !== 'react',
    );
    return item?.error ?? null;
  }).data;
  return (
    <>
      {refusal && (
        <FailedNotice
          text={t(
            `entry.failed.${entry.syncState === 'failed' ? 'entry' : 'edit'}`,
            {reason: problemWords(refusal)},
          )}
        />
      )}
      {entry.status === 'flagged' && (
        <Banner kind="warning" icon="flag-outline" text={t('entry.flagged')} />
      )}
      {entry.status === 'hidden' && (
        <Banner icon="eye-off-outline" text={t('entry.hidden')} />
      )}
    </>
  );
}
