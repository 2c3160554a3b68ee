import {createContext, useMemo, useRef} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';

import {space} from '../../stylesheets';

export interface FieldReveal {
  /** Keeps this field in view while the keyboard comes up. Null when no field has the focus. */
  follow(field: View | null): void;
  /** Scrolls to the first of the fields that have just got an error. */
  showError(field: View | null): void;
}

export const FieldRevealContext = createContext<FieldReveal | null>(null);

interface RevealingScroll {
  fields: FieldReveal;
  attachScroll(scroll: ScrollView | null): void;
  attachContent(content: View | null): void;
  scrollProps: ScrollViewProps;
}

/** Scrolls a form so that the field that matters is not hidden. */
export function useFieldReveal(): RevealingScroll {
  const form = useRef({
    scroll: null as ScrollView | null,
    content: null as View | null,
    followed: null as View | null,
    showingError: false,
    top: 0,
    height: 0,
  });

  return useMemo(() => {
    function reveal(field: View | null): void {
      const {content, scroll} = form.current;
      if (!content) {
        return;
      }
      field?.measureLayout(content, (_x, y, _width, fieldHeight) => {
        const {top, height} = form.current;
        const least = y + fieldHeight + space.edge - height;
        const wanted = Math.min(Math.max(top, least), y - space.sm);
        if (wanted !== top) {
          scroll?.scrollTo({y: Math.max(0, wanted)});
        }
      });
    }
    return {
      fields: {
        follow(field) {
          form.current.followed = field;
          reveal(field);
        },
        showError(field) {
          if (!form.current.showingError) {
            form.current.showingError = true;
            queueMicrotask(() => (form.current.showingError = false));
            reveal(field);
          }
        },
      },
      attachScroll: scroll => void (form.current.scroll = scroll),
      attachContent: content => void (form.current.content = content),
      scrollProps: {
        scrollEventThrottle: 32,
        onContentSizeChange: () => reveal(form.current.followed),
        onScroll: ({nativeEvent}) => {
          form.current.top = nativeEvent.contentOffset.y;
        },
        onLayout: ({nativeEvent}) => {
          form.current.height = nativeEvent.layout.height;
          reveal(form.current.followed);
        },
      },
    };
  }, []);
}
