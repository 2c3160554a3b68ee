import {t} from 'i18next';
import type {ReactElement} from 'react';
import {Linking, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {providerOf} from '../../rules/links';
import {space, themedStyles} from '../../stylesheets';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/Page';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import type {StackProps} from '../navigation/routes';
import {LinkView} from './LinkView';

export function LinkPreviewScreen({
  route,
}: StackProps<'LinkPreview'>): ReactElement {
  const {url} = route.params;
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const isOnline = useStore(useServices().sync.status, status => status.online);
  const open = useAction(() => Linking.openURL(url));

  if (providerOf(url) === null) {
    return (
      <Screen>
        <EmptyState
          icon="link-off"
          title={t('linkPreview.refused')}
          text={t('linkPreview.refusedHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {isOnline ? (
        <LinkView url={url} />
      ) : (
        <EmptyState
          icon="wifi-off"
          title={t('linkPreview.offline')}
          text={t('linkPreview.offlineHint')}
        />
      )}
      <View style={[styles.footer, {marginBottom: bottom}]}>
        <Text variant="detail" numberOfLines={2} selectable>
          {url}
        </Text>
        <Button
          icon="open-in-new"
          label={t('linkPreview.openExternally')}
          onPress={open.run}
        />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
