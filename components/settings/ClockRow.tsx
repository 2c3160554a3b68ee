import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {clockOfMinute, minuteOfClock} from '../../rules/pickedTime';
import {DateTimeDialog} from '../common/DateTimeDialog';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {useSetting} from './useSetting';

interface ClockRowProps {
  title: string;
  setting: 'nightStart' | 'nightEnd' | 'reminderTime';
}

export function ClockRow({title, setting}: ClockRowProps): ReactElement {
  const [time, setTime] = useSetting(setting);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Row aria-label={`${title} ${time}`} onPress={() => setIsPicking(true)}>
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        <Text variant="rowTitle" tone="accent">
          {time}
        </Text>
        <Icon name="clock-edit-outline" tone="accent" />
      </Row>
      <DateTimeDialog
        mode="time"
        title={title}
        visible={isPicking}
        value={minuteOfClock(time)}
        onPick={minute => setTime(clockOfMinute(minute))}
        onDismiss={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({title: {flex: 1}});
