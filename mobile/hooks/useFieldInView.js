import { useImperativeHandle, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { sizes } from '../theme';

/**
 * Props for a ScrollView that the keyboard shrinks. Android and browsers keep the focused field in
 * view by themselves; iOS leaves it behind the keyboard. `ref` gets the ScrollView too.
 */
export function useFieldInView(ref) {
  const page = useRef(null);
  const lastHeight = useRef(0);
  useImperativeHandle(ref, () => page.current);

  function onLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (Platform.OS !== 'ios' || !hasShrunk) return;
    // This gives nothing for a field outside the page, such as one in the footer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      page.current.getInnerViewRef(),
      (left, top, width, height) => {
        // The field's error and counter are beneath it.
        const hidden = top + height + sizes.touch - layout.height;
        if (hidden > 0) page.current?.scrollTo({ y: hidden });
      },
    );
  }

  return { ref: page, onLayout };
}
