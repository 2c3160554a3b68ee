import {t} from 'i18next';
import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {space} from '../../stylesheets';
import {DayBar, type DayChoice} from '../common/DayBar';
import {Segmented} from '../common/Segmented';
import type {DayView} from './rows';

export interface DayHeaderProps {
  choice: DayChoice;
  view: DayView;
  onView(view: DayView): void;
}

export const DayHeader = memo(function DayHeader({
  choice,
  view,
  onView,
}: DayHeaderProps) {
  return (
    <>
      <DayBar {...choice} />
      <Segmented
        label={t('activity.view')}
        options={[
          {value: 'summary', label: t('activity.summary')},
          {value: 'timeline', label: t('activity.timeline')},
        ]}
        value={view}
        onChange={onView}
        style={styles.views}
      />
    </>
  );
});

const styles = StyleSheet.create({
  views: {marginHorizontal: space.edge, marginBottom: space.xs},
});
