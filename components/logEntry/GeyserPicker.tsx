import {t} from 'i18next';
import {type ReactElement, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  column,
  sizes,
  space,
  themedStyles,
  typeScale,
  useTheme,
} from '../../stylesheets';
import {EmptyState} from '../common/EmptyState';
import {Icon} from '../common/Icon';
import {usePickerFrame} from './PickerButton';
import {PickerHeader, PickerLine, PickerNote} from './PickerParts';
import {
  type Choices,
  isHeading,
  type PickerItem,
  pickerItems,
} from './pickerItems';
import type {SteadySuggestions} from './useSuggestions';

interface GeyserPickerProps {
  choices: Choices;
  suggestions: SteadySuggestions;
  chosenId: string;
  isWrong: boolean;
  onChoose(geyserId: string): void;
}

/** Headings stick on iOS alone, as in its own lists. The note above the items has index 0. */
const stickyIndices = (items: PickerItem[]): number[] | undefined =>
  Platform.OS === 'ios'
    ? items.flatMap((item, index) => (isHeading(item) ? [index + 1] : []))
    : undefined;

/** A field that opens every geyser, searchable, under the suggested, favourite and recent ones. */
export function GeyserPicker({
  choices,
  suggestions,
  chosenId,
  isWrong,
  onChoose,
}: GeyserPickerProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const frame = usePickerFrame(isWrong);
  const {bottom, left, right} = useSafeAreaInsets();
  const dropdown = useRef<IDropdownRef>(null!);
  const [query, setQuery] = useState('');
  // A sync that ends while the list is open must not move its rows either.
  const [listed, setListed] = useState(choices);
  const items = useMemo(
    () => pickerItems(listed, suggestions.shown, query),
    [listed, suggestions.shown, query],
  );
  const name =
    choices.geysers.find(({id}) => id === chosenId)?.name ?? chosenId;
  const prompt = t('logging.form.chooseGeyser');
  const textStyle = name ? styles.name : styles.prompt;
  const close = (): void => dropdown.current.close();

  return (
    <Dropdown
      ref={dropdown}
      data={items}
      valueField="id"
      labelField="name"
      itemAccessibilityLabelField="spoken"
      value={chosenId}
      onChange={({id}: PickerItem) => onChoose(id)}
      onFocus={() => {
        suggestions.catchUp();
        setListed(choices);
      }}
      onBlur={() => setQuery('')}
      accessibilityLabel={
        name ? t('logging.form.geyserChosen', {name}) : prompt
      }
      // Also shown for a choice that the items lack, such as during a search.
      placeholder={name || prompt}
      placeholderStyle={[styles.text, textStyle]}
      selectedTextStyle={[styles.text, textStyle]}
      style={frame}
      activeColor={colors.pressed}
      renderRightIcon={() => (
        <View style={styles.chevron}>
          <Icon name="chevron-down" tone="accent" />
        </View>
      )}
      // The other modes lay out phones and tablets differently. This one lets the list fill any screen.
      mode="auto"
      dropdownPosition="bottom"
      containerStyle={[styles.screen, {paddingLeft: left, paddingRight: right}]}
      modalProps={{
        'aria-label': prompt,
        navigationBarTranslucent: true,
        onRequestClose: close,
      }}
      search
      renderInputSearch={() => (
        <PickerHeader query={query} onSearch={setQuery} onClose={close} />
      )}
      autoScroll={false}
      isHeading={isHeading}
      renderItem={(item: PickerItem, isChosen) => (
        <PickerLine item={item} isChosen={!!isChosen} />
      )}
      flatListProps={{
        accessibilityLabel: undefined,
        initialNumToRender: 24,
        keyboardDismissMode: 'on-drag',
        stickyHeaderIndices: stickyIndices(items),
        contentContainerStyle: [column, {paddingBottom: bottom}],
        ListHeaderComponent: (
          <PickerNote suggestions={suggestions} isHidden={!!query.trim()} />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="magnify"
            title={t('logging.picker.noMatch')}
            text={t('logging.picker.noMatchHint')}
          />
        ),
      }}
    />
  );
}

const useStyles = themedStyles(colors => ({
  text: {paddingLeft: space.md, paddingVertical: space.sm},
  name: {...typeScale.rowTitle, color: colors.text},
  prompt: {...typeScale.body, color: colors.quiet},
  chevron: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  screen: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    maxHeight: '100%',
    borderWidth: 0,
    backgroundColor: colors.page,
  },
}));
