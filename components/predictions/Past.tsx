import {t} from 'i18next';
import type {ReactElement} from 'react';

import {tallyOf} from '../../rules/predictions/outcomes';
import {forecastPeriod} from '../../services/predictions';
import {EmptyState, QueryFallback} from '../common/EmptyState';
import {NotDownloaded} from '../common/NotDownloaded';
import {useLocalQuery} from '../common/useLocalQuery';
import {useNow} from '../common/useNow';
import {OutcomeRow} from './rows';
import {SourceList, type SourceSection} from './SourceList';
import type {DayListProps} from './Upcoming';
import {useRowFrame} from './useRowFrame';

/** What was predicted for a past day, or for today so far (latest first), and what happened. */
export function Past({day, header}: DayListProps): ReactElement {
  const now = useNow();
  const frameOf = useRowFrame(now);
  const isToday = now < day.to;
  const query = useLocalQuery(
    ['outcomes', day.from, isToday && forecastPeriod(now)],
    async ({predictions, reader}) => ({
      coverage: await reader.coverage(day),
      outcomes: await predictions.outcomes(day),
    }),
    {keepPrevious: true},
  );
  if (!query.data || query.data.coverage === 'none') {
    return (
      <SourceList header={header}>
        {query.data ? (
          <NotDownloaded span={day} />
        ) : (
          <QueryFallback query={query} />
        )}
      </SourceList>
    );
  }

  const {coverage, outcomes} = query.data;
  const sections = (['nps', 'app'] as const).map((source): SourceSection => {
    const own = outcomes.filter(outcome => outcome.source === source);
    if (isToday) {
      own.reverse();
    }
    const tally = tallyOf(own);
    return {
      source,
      detail: tally ? t('predictions.outcome.tally', {...tally}) : undefined,
      rows: own.map(outcome => (
        <OutcomeRow
          key={`${outcome.geyserId} ${outcome.centre} ${outcome.computedAt}`}
          outcome={outcome}
          {...frameOf(outcome.geyserId)}
        />
      )),
    };
  });
  return (
    <SourceList
      header={
        <>
          {header}
          {coverage === 'partial' && <NotDownloaded partial span={day} />}
        </>
      }
      sections={outcomes.length > 0 ? sections : []}>
      {outcomes.length === 0 && (
        <EmptyState
          icon="history"
          title={t(`predictions.empty.${isToday ? 'earlier' : 'past'}`)}
          text={isToday ? undefined : t('predictions.notEnoughHint')}
        />
      )}
    </SourceList>
  );
}
