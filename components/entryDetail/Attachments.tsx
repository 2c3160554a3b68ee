import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {Image, Linking, ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {Attachment, Entry} from '../../models/entry';
import {attachmentsOf, parseHttpsLink, providerOf} from '../../rules/links';
import {thumbnailOf} from '../../rules/thumbnails';
import {sizes, space, themedStyles} from '../../stylesheets';
import {Labelled} from '../common/Field';
import {flashError} from '../common/flash';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';

interface TileProps {
  attachment: Attachment;
  place: number;
}

function Tile({attachment: {url, provider}, place}: TileProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const online = useStore(useServices().sync.status, status => status.online);
  const [failed, setFailed] = useState(false);
  const thumbnail = online && !failed && thumbnailOf(url);
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={t(`entry.links.${provider}`, {place})}
        onPress={() => navigation.navigate('LinkPreview', {url})}
        style={styles.picture}>
        <Icon
          name={provider === 'video' ? 'play-circle-outline' : 'image-outline'}
          tone="accent"
          size={34}
        />
        <Text variant="caption" numberOfLines={1}>
          {parseHttpsLink(url)?.hostname.replace(/^www\./, '')}
        </Text>
        {thumbnail && (
          <Image
            aria-hidden
            testID="thumbnail"
            source={{uri: thumbnail}}
            onError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      <Touchable
        aria-label={t('entry.links.openLabel', {place})}
        onPress={() =>
          void Linking.openURL(url).catch(() =>
            flashError(t('entry.links.cannotOpen')),
          )
        }
        style={styles.open}>
        <Icon name="open-in-new" tone="accent" size={16} />
        <Text variant="label" style={styles.shrink}>
          {t('entry.links.open')}
        </Text>
      </Touchable>
    </View>
  );
}

export function Attachments({entry}: {entry: Entry}): ReactElement | null {
  const styles = useStyles();
  const attachments = attachmentsOf(entry).filter(({url}) => providerOf(url));
  return attachments.length === 0 ? null : (
    <Labelled label={t('entry.links.title')}>
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {attachments.map((attachment, index) => (
          <Tile
            key={`${attachment.id} ${attachment.url}`}
            attachment={attachment}
            place={index + 1}
          />
        ))}
      </ScrollView>
    </Labelled>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {gap: space.sm},
  tile: {width: 144},
  picture: {
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  open: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  shrink: {flexShrink: 1},
}));
