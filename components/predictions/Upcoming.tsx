import {t} from 'i18next';
import type {ReactElement, ReactNode} from 'react';

import type {Span} from '../../models/time';
import {boardFor} from '../../rules/predictions/board';
import {outlookAt} from '../../rules/predictions/outlook';
import {EmptyState, QueryFallback} from '../common/EmptyState';
import {LinkRow} from '../common/Row';
import {useNow} from '../common/useNow';
import {useSyncNow} from '../common/useSyncNow';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {AppRow, ParkRow} from './rows';
import {SourceList} from './SourceList';
import {useForecasts} from './useForecasts';
import {useRowFrame} from './useRowFrame';

export interface DayListProps {
  day: Span;
  header: ReactNode;
}

/** What is still to come today, or on a later day. */
export function Upcoming({day, header}: DayListProps): ReactElement {
  const navigation = useAppNavigation();
  const sync = useSyncNow();
  const now = useNow();
  const frameOf = useRowFrame(now);
  const query = useForecasts(now);
  if (!query.data) {
    return (
      <SourceList header={header}>
        <QueryFallback query={query} />
      </SourceList>
    );
  }

  const outlooks = query.data.map(forecast => outlookAt(forecast, now));
  const {park, app, tooFew} = boardFor(outlooks, day, now);
  const isToday = day.from <= now;
  const parkRows = park.map(prediction => (
    <ParkRow
      key={`${prediction.geyserId} ${prediction.centre}`}
      prediction={prediction}
      {...frameOf(prediction.geyserId)}
    />
  ));
  const appRows = [...app, ...tooFew].map(outlook => (
    <AppRow
      key={outlook.geyserId}
      outlook={outlook}
      {...frameOf(outlook.geyserId)}
    />
  ));
  if (parkRows.length + appRows.length === 0) {
    const offer = {label: t('predictions.empty.action'), onPress: sync.run};
    return (
      <SourceList header={header}>
        <EmptyState
          icon="clock-outline"
          title={t(`predictions.empty.${isToday ? 'title' : 'ahead'}`)}
          text={t(`predictions.empty.${isToday ? 'text' : 'aheadText'}`)}
          action={isToday ? offer : undefined}
        />
      </SourceList>
    );
  }
  return (
    <SourceList
      header={header}
      sections={[
        {source: 'nps', rows: parkRows},
        {source: 'app', rows: appRows},
      ]}>
      {isToday && (
        <LinkRow
          title={t('predictions.otherGeysers')}
          detail={t('predictions.otherGeysersHint')}
          onPress={() => navigation.navigate('Home', {screen: 'Geysers'})}
        />
      )}
    </SourceList>
  );
}
