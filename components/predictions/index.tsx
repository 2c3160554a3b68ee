import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {addDays, spanOfDay} from '../../rules/parkTime';
import {space} from '../../stylesheets';
import {SyncNotice} from '../activity/Notices';
import {Banner} from '../common/Banner';
import {DayBar, useDayChoice} from '../common/DayBar';
import {Screen} from '../common/Page';
import {Segmented} from '../common/Segmented';
import {Past} from './Past';
import {Upcoming} from './Upcoming';

/** No standard prediction lies further ahead than this. */
const DAYS_AHEAD = 15;
const VIEWS = ['next', 'earlier'] as const;

export function PredictionsScreen(): ReactElement {
  const choice = useDayChoice();
  const [view, setView] = useState<(typeof VIEWS)[number]>('next');
  const {day, today} = choice;
  const isPast = day === today ? view === 'earlier' : day < today;
  const List = isPast ? Past : Upcoming;
  return (
    <Screen>
      <DayBar {...choice} lastDay={addDays(today, DAYS_AHEAD)} />
      <SyncNotice today={today} />
      <List
        key={day}
        day={spanOfDay(day)}
        header={
          <>
            {day === today && (
              <Segmented
                label={t('predictions.view.label')}
                options={VIEWS.map(value => ({
                  value,
                  label: t(`predictions.view.${value}`),
                }))}
                value={view}
                onChange={chosen => setView(chosen)}
                style={styles.views}
              />
            )}
            <Banner flush text={t('predictions.noSchedule')} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {marginHorizontal: space.edge, marginVertical: space.sm},
});
