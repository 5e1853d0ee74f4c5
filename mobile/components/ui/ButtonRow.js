import { Children, cloneElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';

// Below this width in points of unscaled text, words would break inside the buttons.
const NARROWEST = 290;

/** Buttons side by side, in widths by `weights`, or stacked when the system's text is large. */
export function ButtonRow({ weights = [], children }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < NARROWEST) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) =>
        cloneElement(button, { style: [{ flex: weights[index] ?? 1 }, button.props.style] }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
});
