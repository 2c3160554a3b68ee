import {t} from 'i18next';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {useWindowDimensions, type ViewStyle} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';

import {sizes, space} from '../../stylesheets';
import {Button} from '../common/Button';
import {Popover, Tooltip} from '../common/Popover';
import {useIsTextLarge} from '../common/useIsTextLarge';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {EntryPeek} from './EntryPeek';

const HOVER_DELAY_MS = 450;
const WIDTH = 320;

interface Peek {
  entryId: string;
  /** The finger's or pointer's height in the window. */
  y: number;
  /** A long press keeps it open until it is closed. A hover lasts while the pointer stays. */
  pinned: boolean;
}

function createPeekControl() {
  const store = createStore<{peek: Peek | null}>(() => ({peek: null}));
  let hover: {entryId: string; timer: ReturnType<typeof setTimeout>} | null;
  const isPinned = (): boolean => store.getState().peek?.pinned ?? false;

  function show(peek: Peek | null): void {
    clearTimeout(hover?.timer);
    store.setState({peek});
  }

  return {
    store,
    close: () => show(null),
    pin: (entryId: string, y: number) => show({entryId, y, pinned: true}),
    hover(entryId: string, y: number) {
      if (!isPinned()) {
        show(null);
        const open = () => show({entryId, y, pinned: false});
        hover = {entryId, timer: setTimeout(open, HOVER_DELAY_MS)};
      }
    },
    leave(entryId: string) {
      if (!isPinned() && hover?.entryId === entryId) {
        show(null);
      }
    },
    /** False when the press is only the end of a long press. */
    yieldToPress(): boolean {
      const isTap = !isPinned();
      if (isTap) {
        show(null);
      }
      return isTap;
    },
  };
}

export const PeekContext = createContext<ReturnType<
  typeof createPeekControl
> | null>(null);

/** Clear of the finger, on the side of it that has more room. */
function usePlaceBeside(y: number): ViewStyle {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(
    WIDTH * window.fontScale,
    window.width - 2 * space.edge,
  );
  const across = {width, left: (window.width - width) / 2};
  if (y > window.height / 2) {
    const bottom = window.height - y + space.edge;
    return {...across, bottom, maxHeight: y - insets.top - space.lg};
  }
  const top = Math.max(y + space.edge, insets.top + sizes.header);
  return {...across, top, maxHeight: window.height - top - insets.bottom};
}

function OpenPeek({peek, onClose}: {peek: Peek; onClose(): void}) {
  const navigation = useAppNavigation();
  // Large text needs the screen's whole height.
  const place = usePlaceBeside(useIsTextLarge() ? 0 : peek.y);
  const {entryId} = peek;
  return peek.pinned ? (
    <Popover label={t('activity.quickLook')} place={place} onDismiss={onClose}>
      <EntryPeek entryId={entryId}>
        <Button kind="plain" label={t('common.close')} onPress={onClose} />
        <Button
          label={t('activity.openDetails')}
          onPress={() => {
            onClose();
            navigation.navigate('EntryDetail', {entryId});
          }}
        />
      </EntryPeek>
    </Popover>
  ) : (
    <Portal>
      <Tooltip place={place}>
        <EntryPeek entryId={entryId} />
      </Tooltip>
    </Portal>
  );
}

/** Shows the popup for the `PeekRow`s inside it, without rendering them again. */
export function PeekHost({children}: {children: ReactNode}): ReactElement {
  const navigation = useAppNavigation();
  const [control] = useState(createPeekControl);
  const {peek} = useStore(control.store);
  useEffect(
    () => navigation.addListener('blur', control.close),
    [navigation, control],
  );
  return (
    <PeekContext value={control}>
      {children}
      {peek && <OpenPeek peek={peek} onClose={control.close} />}
    </PeekContext>
  );
}
