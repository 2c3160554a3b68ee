import {t} from 'i18next';
import type {ReactElement} from 'react';
import {
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import {openLocationSettings} from '../../services/device/location';
import {sizes, space, themedStyles} from '../../stylesheets';
import {Icon, type IconName} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {useAction} from '../common/useAction';
import {askAndLocate, locate} from './position';
import type {LocationNews, SteadySuggestions} from './useSuggestions';

/** Any larger, and its words would be cut off in half a line. */
const LARGEST_TEXT = 1.15;
const NOTE_HEIGHT = 54;

const ICONS: Record<LocationNews, IconName> = {
  locating: 'crosshairs',
  newer: 'crosshairs-gps',
  approximate: 'crosshairs-question',
  far: 'crosshairs-gps',
  stale: 'crosshairs-question',
  no_answer: 'crosshairs-question',
  denied: 'crosshairs-off',
  blocked: 'crosshairs-off',
  off: 'crosshairs-off',
};

interface Remedy {
  words:
    | 'logging.location.show'
    | 'logging.location.allow'
    | 'logging.location.settings'
    | 'common.retry';
  take(): unknown;
}

function remedyFor({news, catchUp}: SteadySuggestions): Remedy | null {
  const openSettings = openLocationSettings;
  switch (news) {
    case 'newer':
      return {words: 'logging.location.show', take: catchUp};
    case 'denied':
      return {words: 'logging.location.allow', take: askAndLocate};
    case 'stale':
    case 'no_answer':
      return {words: 'common.retry', take: locate};
    case 'blocked':
    case 'off':
      return (
        openSettings && {
          words: 'logging.location.settings',
          take: () => openSettings(news),
        }
      );
    default:
      return null;
  }
}

interface LocationNoteProps {
  suggestions: SteadySuggestions;
  style?: StyleProp<ViewStyle>;
}

/** How the search for a position stands. It keeps its size whatever it says, so that nothing around it moves. */
export function LocationNote({
  suggestions,
  style,
}: LocationNoteProps): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const height = NOTE_HEIGHT * Math.min(Math.max(1, fontScale), LARGEST_TEXT);
  const {news} = suggestions;
  const remedy = remedyFor(suggestions);
  const action = useAction(async () => remedy?.take());
  const state =
    news &&
    t(`logging.location.${news === 'blocked' && !remedy ? 'inBrowser' : news}`);
  const content = news && (
    <>
      <Icon name={ICONS[news]} tone={remedy ? 'accent' : 'quiet'} size={18} />
      <View style={styles.words}>
        <Text
          variant="detail"
          maxFontSizeMultiplier={LARGEST_TEXT}
          numberOfLines={remedy ? 1 : 2}>
          {state}
        </Text>
        {remedy && (
          <Text
            variant="strong"
            tone="accent"
            maxFontSizeMultiplier={LARGEST_TEXT}
            numberOfLines={1}>
            {t(remedy.words)}
          </Text>
        )}
      </View>
    </>
  );
  return remedy ? (
    <Touchable
      onPress={() => void action.run()}
      style={[styles.note, {height}, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.note, {height}, style]}>{content}</View>
  );
}

const useStyles = themedStyles(() => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: sizes.radius,
  },
  words: {flex: 1},
}));
