import { useImperativeHandle, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { sizes } from '../theme';

// iOS tells the page's new height at once, but shrinks it only as the keyboard rises. Until then a
// scroll stops at the end of the taller page.
const KEYBOARD_RISE_MS = 500;

/**
 * Props for a ScrollView that the keyboard shrinks. Android and browsers keep the focused field in
 * view by themselves; iOS leaves it behind the keyboard. `ref` gets the ScrollView too.
 */
export function useFieldInView(ref) {
  const page = useRef(null);
  const pageHeight = useRef(0);
  useImperativeHandle(ref, () => page.current);

  const showFieldSoon = useDebouncedCallback(() => {
    if (!page.current) return;
    // This gives nothing for a field outside the page, such as one in the footer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      page.current.getInnerViewRef(),
      (left, top, width, height) => {
        // The field's error and counter are beneath it.
        const hidden = top + height + sizes.touch - pageHeight.current;
        if (hidden > 0) page.current?.scrollTo({ y: hidden });
      },
    );
  }, KEYBOARD_RISE_MS);

  function onLayout({ nativeEvent: { layout } }) {
    if (Platform.OS === 'ios' && layout.height < pageHeight.current) showFieldSoon();
    pageHeight.current = layout.height;
  }

  return { ref: page, onLayout };
}
