import {useQueryClient} from '@tanstack/react-query';
import {t} from 'i18next';
import {
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';

import {parkDayOf} from '../../rules/parkTime';
import {space} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {DayBar, useDayChoice} from '../common/DayBar';
import {Screen} from '../common/Page';
import {Segmented} from '../common/Segmented';
import {useServices} from '../common/useServices';
import type {TabProps} from '../navigation/routes';
import {ActivityDock} from '../stopwatch/ActivityDock';
import {DayList} from './DayList';
import {Notices} from './Notices';
import {PeekHost} from './PeekHost';
import {type DayView, type Order, OTHER_ORDER} from './rows';
import {showSavedEntry} from './useDayLog';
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
}: TabProps<'Activity'>): ReactElement {
  const {logging} = useServices();
  const queries = useQueryClient();
  const choice = useDayChoice();
  const [view, setView] = useState<DayView>('summary');
  const [newestFirst, setNewestFirst] = useState(true);
  const [saved, setSaved] = useState<Saved | null>(null);
  const order: Order = newestFirst ? 'newest' : OTHER_ORDER[view];

  const {choose} = choice;
  useEffect(
    () =>
      logging.onSaved(entry => {
        showSavedEntry(queries, entry);
        choose(parkDayOf(entry.time));
        setView('timeline');
        setNewestFirst(true);
        setSaved({entryId: entry.id});
        // Jumping to the present tab would render all the navigators again.
        const {routes, index} = navigation.getState();
        if (routes[index].name !== 'Activity') {
          navigation.jumpTo('Activity');
        }
      }),
    [logging, queries, choose, navigation],
  );

  const header = useMemo(
    () => (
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
    ),
    [choice, view],
  );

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
  }, [navigation, order]);

  return (
    <Screen>
      <Notices today={choice.today} />
      <PeekHost>
        <DayList
          day={choice.day}
          today={choice.today}
          {...{view, order, saved, header}}
        />
      </PeekHost>
      {DOCK}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {marginHorizontal: space.edge, marginBottom: space.xs},
});
