import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, SectionList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {column, sizes, space, themedStyles} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {CountPill} from '../common/CountPill';
import {EmptyState} from '../common/EmptyState';
import {Field} from '../common/Field';
import {Icon} from '../common/Icon';
import {Row, SectionHeader} from '../common/Row';
import {Text} from '../common/Text';
import {FieldRevealContext} from '../common/useFieldReveal';
import {LocationNote} from './LocationNote';
import {
  type Choices,
  type PickerRow,
  type PickerSection,
  pickerSections,
} from './pickerSections';
import type {SteadySuggestions} from './useSuggestions';

interface GeyserPickerProps {
  choices: Choices;
  suggestions: SteadySuggestions;
  chosenId: string;
  onChoose(geyserId: string): void;
  onDismiss(): void;
}

/** Every geyser, searchable, under the suggested, favourite and recent ones. */
export function GeyserPicker({
  choices,
  suggestions,
  chosenId,
  onChoose,
  onDismiss,
}: GeyserPickerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  // A sync that ends while the list is open must not move its rows either.
  const [opened] = useState(choices);
  const [hasNote] = useState(suggestions.news !== null);
  const sections = useMemo(
    () => pickerSections(opened, suggestions.shown, query),
    [opened, suggestions.shown, query],
  );
  const title = t('logging.form.chooseGeyser');

  const renderRow = ({
    item: {geyser, distance},
  }: {
    item: PickerRow;
  }): ReactElement => (
    <Row
      testID="geyser-choice"
      accessibilityState={{selected: geyser.id === chosenId}}
      onPress={() => onChoose(geyser.id)}
      style={styles.row}>
      <View style={styles.fill}>
        <Text variant="rowTitle">{geyser.name}</Text>
        <Text variant="detail">{geyser.area}</Text>
      </View>
      {distance ? (
        <Text variant="strong" tone="quiet">
          {distance}
        </Text>
      ) : null}
      {geyser.id === chosenId && <Icon name="check" tone="accent" />}
    </Row>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={styles.screen}>
        <View style={[styles.bar, {paddingTop: top}]}>
          <IconButton
            icon="close"
            tone="onBar"
            label={t('common.close')}
            onPress={onDismiss}
            style={styles.close}
          />
          <Text variant="heading" tone="onBar" centred style={styles.title}>
            {title}
          </Text>
        </View>
        <View style={styles.search}>
          <FieldRevealContext value={null}>
            <Field
              label={t('logging.picker.search')}
              placeholder={t('logging.picker.searchExample')}
              value={query}
              onChangeText={setQuery}
              autoCorrect={false}
              autoCapitalize="none"
              returnKeyType="search"
            />
          </FieldRevealContext>
        </View>
        <SectionList<PickerRow, PickerSection>
          sections={sections}
          keyExtractor={({geyser}) => geyser.id}
          extraData={chosenId}
          initialNumToRender={24}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[column, {paddingBottom: bottom}]}
          ListHeaderComponent={
            query.trim() || !hasNote ? null : (
              <LocationNote suggestions={suggestions} style={styles.note} />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title={t('logging.picker.noMatch')}
              text={t('logging.picker.noMatchHint')}
            />
          }
          renderSectionHeader={({section}) => (
            <SectionHeader title={t(`logging.picker.${section.key}`)}>
              <CountPill count={section.data.length} />
            </SectionHeader>
          )}
          renderItem={renderRow}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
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
