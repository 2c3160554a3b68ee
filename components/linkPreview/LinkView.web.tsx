import {t} from 'i18next';
import type {ReactElement} from 'react';

import {EmptyState} from '../common/EmptyState';

/** The allowed sites forbid framing, and a page cannot tell that a frame was refused. */
export function LinkView(): ReactElement {
  return (
    <EmptyState
      icon="tab-plus"
      title={t('linkPreview.ownTab')}
      text={t('linkPreview.ownTabHint')}
    />
  );
}
