import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../common/EmptyState';

/** The allowed sites forbid framing, and a page cannot tell that a frame was refused. */
export function LinkView(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="tab-plus"
      title={t('linkPreview.ownTab')}
      text={t('linkPreview.ownTabHint')}
    />
  );
}
