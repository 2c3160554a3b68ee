import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';

import {providerOf} from '../../rules/links';
import {Banner} from '../common/Banner';
import {EmptyState, Loading} from '../common/EmptyState';

// The library hands any address outside this list to another app, unasked. `mayLoad` decides instead.
const EVERY_ORIGIN = ['*'];

const renderLoading = (): ReactElement => (
  <View style={StyleSheet.absoluteFill}>
    <Loading />
  </View>
);

/** The page gets no header and no bridge to the app, and cannot lead off the allowed sites. */
export function LinkView({url}: {url: string}): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const [wasStopped, setWasStopped] = useState(false);
  const fail = (): void => setHasFailed(true);

  function mayLoad(request: {url: string; isTopFrame: boolean}): boolean {
    const isAllowed = providerOf(request.url) !== null;
    if (!isAllowed && request.isTopFrame) {
      setWasStopped(true);
    }
    return isAllowed;
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="link-off"
        title={t('linkPreview.failed')}
        action={{label: t('common.retry'), onPress: () => setHasFailed(false)}}
      />
    );
  }
  return (
    <>
      {wasStopped && <Banner flush text={t('linkPreview.leavesSite')} />}
      <WebView
        source={{uri: url}}
        incognito
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={mayLoad}
        setSupportMultipleWindows={false}
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        startInLoadingState
        renderLoading={renderLoading}
        onError={fail}
        onRenderProcessGone={fail}
        onContentProcessDidTerminate={fail}
      />
    </>
  );
}
