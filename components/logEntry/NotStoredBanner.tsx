import {t} from 'i18next';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {Banner} from '../common/Banner';
import {useServices} from '../common/useServices';

/** Says so when stopwatches and drafts would not survive a restart. */
export function NotStoredBanner({
  flush,
}: {
  flush?: boolean;
}): ReactElement | null {
  const isStored = useStore(
    useServices().logging.store,
    state => state.isStored,
  );
  return isStored ? null : (
    <Banner kind="warning" flush={flush} text={t('logging.draft.notStored')} />
  );
}
