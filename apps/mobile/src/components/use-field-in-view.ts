import { useRef } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room for the hint or error under a field. */
const BELOW_FIELD_PT = 32;

/**
 * Scrolls to the focused field when the keyboard shortens its page. Android and browsers do that by
 * themselves; iOS leaves a multi-line field where it was, behind the keyboard.
 */
export function useFieldInView() {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolledPt = useRef(0);

  const handlers: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => (scrolledPt.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      if (!content.current) return;
      // Nothing is measured for a field of another page.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, top, _w, height) => {
          const y = top + height + BELOW_FIELD_PT - layout.height;
          if (y > scrolledPt.current) scrollView.current?.scrollTo({ y });
        },
      );
    },
  };
  return { content, scrollProps: { ref: scrollView, ...(Platform.OS === 'ios' && handlers) } };
}
