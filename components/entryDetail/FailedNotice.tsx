import {t} from 'i18next';
import type {ReactElement} from 'react';

import {Banner} from '../common/Banner';
import {useAppNavigation} from '../navigation/useAppNavigation';

/** Stands beside a refused write, and leads to its reason. */
export function FailedNotice({text}: {text: string}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner
      kind="error"
      text={text}
      action={{
        label: t('entry.review'),
        onPress: () => navigation.navigate('Queue'),
      }}
    />
  );
}
