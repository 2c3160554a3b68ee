import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {column, sizes, space, themedStyles} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {CountPill} from '../common/CountPill';
import {Field} from '../common/Field';
import {Icon} from '../common/Icon';
import {Row, SectionHeader} from '../common/Row';
import {Text} from '../common/Text';
import {FieldRevealContext} from '../common/useFieldReveal';
import {LocationNote} from './LocationNote';
import {isHeading, type PickerItem} from './pickerItems';
import type {SteadySuggestions} from './useSuggestions';

interface PickerHeaderProps {
  query: string;
  onSearch(query: string): void;
  onClose(): void;
}

export function PickerHeader({
  query,
  onSearch,
  onClose,
}: PickerHeaderProps): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.bar, {paddingTop: top}]}>
        <IconButton
          icon="close"
          tone="onBar"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
        <Text
          variant="heading"
          tone="onBar"
          centred
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {t('logging.form.chooseGeyser')}
        </Text>
      </View>
      <View style={styles.search}>
        <FieldRevealContext value={null}>
          <Field
            label={t('logging.picker.search')}
            placeholder={t('logging.picker.searchExample')}
            value={query}
            onChangeText={onSearch}
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
          />
        </FieldRevealContext>
      </View>
    </>
  );
}

interface PickerNoteProps {
  suggestions: SteadySuggestions;
  isHidden: boolean;
}

/** Takes room only if there was news when the list opened, so that later news moves no row. */
export function PickerNote({
  suggestions,
  isHidden,
}: PickerNoteProps): ReactElement | null {
  const styles = useStyles();
  const [hadNews] = useState(suggestions.news !== null);
  return hadNews && !isHidden ? (
    <LocationNote suggestions={suggestions} style={styles.note} />
  ) : null;
}

interface PickerLineProps {
  item: PickerItem;
  isChosen: boolean;
}

export function PickerLine({item, isChosen}: PickerLineProps): ReactElement {
  const styles = useStyles();
  return isHeading(item) ? (
    <SectionHeader title={item.name}>
      <CountPill count={item.count} />
    </SectionHeader>
  ) : (
    <Row testID="geyser-choice" style={styles.row}>
      <View style={styles.fill}>
        <Text variant="rowTitle">{item.name}</Text>
        <Text variant="detail">{item.area}</Text>
      </View>
      {item.distance ? (
        <Text variant="strong" tone="quiet">
          {item.distance}
        </Text>
      ) : null}
      {isChosen && <Icon name="check" tone="accent" />}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.bar,
  },
  close: {margin: (sizes.header - sizes.touch) / 2},
  title: {flex: 1, marginRight: sizes.header},
  search: {...column, paddingHorizontal: space.edge, paddingTop: space.md},
  note: {paddingHorizontal: space.edge},
  row: {paddingVertical: space.sm},
  fill: {flex: 1},
}));
