import {useQueryClient} from '@tanstack/react-query';
import {t} from 'i18next';
import {type ReactElement, useEffect, useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';

import {parkDayOf} from '../../rules/parkTime';
import {IconButton} from '../common/Button';
import {useDayChoice} from '../common/DayBar';
import {Screen} from '../common/Page';
import {useServices} from '../common/useServices';
import {WithStandby} from '../common/WithStandby';
import type {TabProps} from '../navigation/routes';
import {ActivityDock} from '../stopwatch/ActivityDock';
import {DayList} from './DayList';
import {Notices} from './Notices';
import {PeekHost} from './PeekHost';
import {type DayView, type Order, OTHER_ORDER} from './rows';
import {showSavedEntry, useDayLog} from './useDayLog';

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
  const query = useDayLog(choice.day);
  const isLogging = useStore(logging.store, ({drafts}) => drafts.length > 0);
  const [view, setView] = useState<DayView>('summary');
  const [newestFirst, setNewestFirst] = useState(true);
  const [saved, setSaved] = useState<{count: number; id?: string}>({count: 0});
  const order: Order = newestFirst ? 'newest' : OTHER_ORDER[view];

  const {choose} = choice;
  useEffect(
    () =>
      logging.onSaved(entry => {
        showSavedEntry(queries, entry);
        choose(parkDayOf(entry.time));
        setView('timeline');
        setNewestFirst(true);
        setSaved(({count}) => ({count: count + 1, id: entry.id}));
        // Jumping to the present tab would render all the navigators again.
        const {routes, index} = navigation.getState();
        if (routes[index].name !== 'Activity') {
          navigation.jumpTo('Activity');
        }
      }),
    [logging, queries, choose, navigation],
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

  const list = {query, choice, onView: setView};
  return (
    <Screen>
      <Notices today={choice.today} />
      <PeekHost>
        <WithStandby
          takeovers={saved.count}
          standby={
            // A save leads to a fresh Timeline, so that is drawn while the form is filled in.
            isLogging && <DayList {...list} view="timeline" order="newest" />
          }>
          <DayList {...list} view={view} order={order} savedId={saved.id} />
        </WithStandby>
      </PeekHost>
      {DOCK}
    </Screen>
  );
}
