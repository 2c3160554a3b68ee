import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {addMonths, parkMonthOf} from '../../rules/parkTime';
import {isOlderThan} from '../../rules/storage';
import type {MonthUsage} from '../../services/storage/usage';
import {sizes, space, themedStyles} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {formatMonth} from '../common/formatTime';
import {Text} from '../common/Text';
import {useNow} from '../common/useNow';
import {DeletionDialog} from './DeletionDialog';

interface DeleteOlderDialogProps {
  months: MonthUsage[];
  onDismiss(): void;
}

export function DeleteOlderDialog({
  months,
  onDismiss,
}: DeleteOlderDialogProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const [age, setAge] = useState(1);
  const older = months.filter(({month}) => isOlderThan(month, age, now));
  return (
    <DeletionDialog
      title={t('dataManager.deletion.olderTitle')}
      months={older}
      onDismiss={onDismiss}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('dataManager.deletion.fewer')}
          disabled={age === 1}
          onPress={() => setAge(age - 1)}
        />
        <View style={styles.fill} accessible aria-live="polite">
          <Text variant="figure" centred>
            {t('dataManager.months', {count: age})}
          </Text>
          <Text variant="detail" centred>
            {t('dataManager.deletion.keepsFrom', {
              month: formatMonth(addMonths(parkMonthOf(now), -age)),
            })}
          </Text>
        </View>
        <IconButton
          icon="plus"
          label={t('dataManager.deletion.more')}
          disabled={older.length === 0}
          onPress={() => setAge(age + 1)}
        />
      </View>
    </DeletionDialog>
  );
}

const useStyles = themedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: sizes.radius,
    backgroundColor: colors.panel,
  },
  fill: {flex: 1},
}));
