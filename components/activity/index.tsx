import {type ReactElement, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {space} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {DayBar, useDayChoice} from '../common/DayBar';
import {Screen} from '../common/Page';
import {Segmented} from '../common/Segmented';
import type {TabProps} from '../navigation/routes';
import {ActivityDock} from '../stopwatch/ActivityDock';
import {DayList} from './DayList';
import {Notices} from './Notices';
import {PeekHost} from './PeekHost';
import {type DayView, type Order, OTHER_ORDER} from './rows';
import type {Saved} from './useScrollToSaved';

const SORT_ICONS = {
  newest: 'sort-clock-ascending-outline',
  oldest: 'sort-clock-descending-outline',
  name: 'sort-alphabetical-ascending',
} as const;

// One element for all renders, so that choosing a day or a view leaves the dock alone.
const DOCK = <ActivityDock />;

export function ActivityScreen({
  navigation,
  route: {params},
}: TabProps<'Activity'>): ReactElement {
  const {t} = useTranslation();
  const choice = useDayChoice();
  const [view, setView] = useState<DayView>('summary');
  const [newestFirst, setNewestFirst] = useState(true);
  const [saved, setSaved] = useState<Saved | null>(null);
  const order: Order = newestFirst ? 'newest' : OTHER_ORDER[view];

  const [followed, setFollowed] = useState<typeof params>(undefined);
  if (params !== followed) {
    setFollowed(params);
    if (params?.day) {
      choice.choose(params.day);
      setView('timeline');
      setNewestFirst(true);
      setSaved({entryId: params.savedEntryId});
    }
  }

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={SORT_ICONS[order]}
          tone="onBar"
          label={t('activity.sort.label', {order: t(`activity.sort.${order}`)})}
          onPress={() => setNewestFirst(order !== 'newest')}
        />
      ),
    });
  }, [navigation, order, t]);

  return (
    <Screen>
      <Notices today={choice.today} />
      <PeekHost>
        <DayList
          day={choice.day}
          today={choice.today}
          {...{view, order, saved}}
          header={
            <>
              <DayBar {...choice} />
              <Segmented
                label={t('activity.view')}
                options={[
                  {value: 'summary', label: t('activity.summary')},
                  {value: 'timeline', label: t('activity.timeline')},
                ]}
                value={view}
                onChange={(chosen: DayView) => setView(chosen)}
                style={styles.views}
              />
            </>
          }
        />
      </PeekHost>
      {DOCK}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {marginHorizontal: space.edge, marginBottom: space.xs},
});
