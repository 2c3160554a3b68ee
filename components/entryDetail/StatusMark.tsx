import {t} from 'i18next';
import type {ReactElement} from 'react';

import type {EntryStatus} from '../../models/entry';
import {Mark} from '../common/Mark';

const LOOKS = {
  active: {icon: 'check', tone: 'success'},
  flagged: {icon: 'flag', tone: 'danger'},
  hidden: {icon: 'eye-off-outline', tone: 'quiet'},
} as const;

export function StatusMark({status}: {status: EntryStatus}): ReactElement {
  return <Mark {...LOOKS[status]} label={t(`common.status.${status}`)} />;
}
