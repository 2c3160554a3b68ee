import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {STARTER_CATALOGUE_CREDIT} from '../../models/starterCatalogue';
import type {StorageUsage} from '../../services/storage/usage';
import {space, themedStyles} from '../../stylesheets';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import {SizeLine} from './SizeLine';
import {shownSizeOf} from './storageWords';

/** The totals, which add up to the database's real size, and the credits that the data's licences ask for. */
export function StorageFooter({
  usage: {months, totalBytes},
}: {
  usage: StorageUsage;
}): ReactElement {
  const styles = useStyles();
  const site = useStore(useServices().sync.status, status => status.site);
  const entryCount = months.reduce((sum, month) => sum + month.entryCount, 0);
  const monthBytes = shownSizeOf(months);
  const credits = new Set([...site.credits, STARTER_CATALOGUE_CREDIT]);
  return (
    <>
      <View testID="storage-totals" style={[styles.block, styles.totals]}>
        <SizeLine
          label={t('dataManager.totals.months', {
            months: t('dataManager.months', {count: months.length}),
            entries: t('dataManager.entries', {count: entryCount}),
          })}
          bytes={monthBytes}
        />
        <SizeLine
          label={t('dataManager.totals.overhead')}
          bytes={totalBytes - monthBytes}
        />
        <SizeLine
          isSum
          label={t('dataManager.totals.total')}
          bytes={totalBytes}
        />
      </View>
      <View style={styles.block}>
        <Text variant="label" role="heading">
          {t('dataManager.credits')}
        </Text>
        {[...credits].map(credit => (
          <Text key={credit} variant="detail" selectable>
            {credit}
          </Text>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  block: {gap: space.xs, padding: space.edge},
  totals: {backgroundColor: colors.panel},
}));
