import {t} from 'i18next';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';

import {Row} from '../common/Row';
import {PeekContext} from './PeekHost';

const LONG_PRESS_MS = 400;

interface PeekRowProps {
  /** The entry that a long press or a hover shows. */
  entryId: string | undefined;
  onPress(): void;
  children: ReactNode;
  testID: string;
  style?: StyleProp<ViewStyle>;
}

export function PeekRow({
  entryId,
  onPress,
  ...row
}: PeekRowProps): ReactElement {
  const peek = useContext(PeekContext);
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.LongPress()
          .withTestId(`${row.testID}-long-press`)
          .runOnJS(true)
          .minDuration(LONG_PRESS_MS)
          .onStart(({absoluteY}) => entryId && peek?.pin(entryId, absoluteY)),
        Gesture.Hover()
          .runOnJS(true)
          .onBegin(({absoluteY, pointerType}) => {
            if (entryId && pointerType !== PointerType.TOUCH) {
              peek?.hover(entryId, absoluteY);
            }
          })
          .onFinalize(() => entryId && peek?.leave(entryId)),
      ),
    [entryId, peek, row.testID],
  );
  // A row that goes from under the pointer is never left by it.
  useEffect(
    () => () => void (entryId && peek?.leave(entryId)),
    [entryId, peek],
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Row
        collapsable={false}
        accessibilityActions={[
          {name: 'longpress', label: t('activity.quickLook')},
        ]}
        onAccessibilityAction={() => entryId && peek?.pin(entryId, 0)}
        onPress={() => peek?.yieldToPress() !== false && onPress()}
        {...row}
      />
    </GestureDetector>
  );
}
