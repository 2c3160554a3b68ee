import {t} from 'i18next';
import {type ReactElement, useState} from 'react';

import {clockOfMinute, minuteOfClock} from '../../rules/pickedTime';
import type {ClockInput, DayInput} from './DateTimeDialogValue';
import {DateTimeDialogWheel} from './DateTimeDialogWheel';
import {ConfirmDialog} from './Dialog';

type Props = (DayInput | ClockInput) & {
  visible: boolean;
  title: string;
  /** Called on Cancel, and after `onPick`. */
  onDismiss(): void;
};

function OpenDialog(props: Props): ReactElement {
  const [value, setValue] = useState(
    props.mode === 'date' ? props.value : clockOfMinute(props.value),
  );
  const {min, max} =
    props.mode === 'date' ? props : {min: undefined, max: undefined};
  const isAllowed =
    value !== '' && value >= (min ?? value) && value <= (max ?? value);

  const confirm = (): void => {
    if (props.mode === 'date') {
      props.onPick(value);
    } else {
      props.onPick(minuteOfClock(value));
    }
    props.onDismiss();
  };

  return (
    <ConfirmDialog
      visible
      title={props.title}
      confirmLabel={t('logging.ok')}
      disabled={!isAllowed}
      error={isAllowed ? undefined : t(`logging.notAllowed.${props.mode}`)}
      onConfirm={confirm}
      onDismiss={props.onDismiss}>
      <DateTimeDialogWheel
        mode={props.mode}
        label={props.title}
        value={value}
        min={min}
        max={max}
        onChange={setValue}
      />
    </ConfirmDialog>
  );
}

/** Picks a day or a clock time. It starts from `value` each time that it opens. */
export function DateTimeDialog(props: Props): ReactElement | null {
  return props.visible ? <OpenDialog {...props} /> : null;
}
