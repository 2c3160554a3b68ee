import {t} from 'i18next';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {Span} from '../../models/time';
import {overlaps} from '../../rules/spans';
import {space} from '../../stylesheets';
import {Banner} from './Banner';
import {EmptyState} from './EmptyState';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';
import {useServices} from './useServices';

interface NotDownloadedProps {
  span: Span;
  geyserId?: string;
  /** A banner above the part that is held, and not a whole page. */
  partial?: boolean;
  actionLabel?: string;
}

/** Says that the phone does not hold a span, and offers to download it. */
export function NotDownloaded({
  span,
  geyserId,
  partial,
  actionLabel,
}: NotDownloadedProps): ReactElement {
  const {downloads, sync} = useServices();
  const online = useStore(sync.status, status => status.online);
  const {request, state, fraction} = useStore(downloads.status);
  const ownState = request && overlaps(request.span, span) ? state : 'idle';

  if (ownState === 'running') {
    return (
      <View style={[styles.progress, !partial && styles.fill]}>
        <Text variant="label">{t('common.download.running')}</Text>
        <ProgressBar label={t('common.download.running')} fraction={fraction} />
      </View>
    );
  }

  const lack = t(`common.download.${partial ? 'partial' : 'missingHint'}`);
  const obstacle = online
    ? ownState === 'interrupted' && t('common.download.interrupted')
    : t('common.download.offline');
  const text = obstacle ? `${lack} ${obstacle}` : lack;
  const action = {
    label: actionLabel ?? t('common.download.action'),
    onPress: () => downloads.download(span, geyserId),
  };
  const icon = 'cloud-download-outline';
  return partial ? (
    <Banner flush {...{icon, text, action}} />
  ) : (
    <EmptyState
      title={t('common.download.missing')}
      {...{icon, text, action}}
    />
  );
}

const styles = StyleSheet.create({
  progress: {padding: space.edge, gap: space.sm},
  fill: {flexGrow: 1, justifyContent: 'center'},
});
