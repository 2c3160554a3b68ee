import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {sizes, space, themedStyles} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {distanceWords} from './distanceWords';
import {LocationNote} from './LocationNote';
import type {SteadySuggestions} from './useSuggestions';

interface SuggestionGridProps {
  suggestions: SteadySuggestions;
  chosenId: string;
  onChoose(geyserId: string): void;
}

/** The suggested geysers, one tap each. */
export function SuggestionGrid({
  suggestions,
  chosenId,
  onChoose,
}: SuggestionGridProps): ReactElement {
  const styles = useStyles();
  const {reason, items} = suggestions.shown;
  if (reason === 'alphabetical') {
    return <LocationNote suggestions={suggestions} />;
  }
  const title = t(`logging.picker.${reason}`);
  return (
    <View style={styles.frame}>
      <Text variant="label">{title}</Text>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {items.map(item => {
          const {id, name} = item.geyser;
          const isChosen = id === chosenId;
          const distance = distanceWords(item, reason);
          return (
            <View key={id} style={styles.cell}>
              <Touchable
                role="radio"
                aria-checked={isChosen}
                aria-label={distance ? `${name}, ${distance}` : name}
                onPress={() => onChoose(id)}
                style={[styles.choice, isChosen && styles.chosen]}>
                <Text
                  variant="strong"
                  tone={isChosen ? 'onAccent' : 'text'}
                  numberOfLines={2}>
                  {name}
                </Text>
                <View style={styles.line}>
                  <Text variant="detail" tone={isChosen ? 'onAccent' : 'quiet'}>
                    {distance}
                  </Text>
                  {isChosen && <Icon name="check" tone="onAccent" size={18} />}
                </View>
              </Touchable>
            </View>
          );
        })}
        <View style={styles.cell}>
          <LocationNote suggestions={suggestions} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {gap: space.xs},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {width: '50%', padding: space.xs},
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  chosen: {backgroundColor: colors.accent},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 20,
  },
}));
