import { useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useFieldInView } from '../../hooks/useFieldInView';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { themedStyles } from '../../hooks/useTheme';
import { sizes, space } from '../../theme';
import { Header } from './Header';

/** For a list's `contentContainerStyle`: the page's column, clear of the header and tab bar. */
export function useContentStyle() {
  const styles = useStyles();
  const { top, bottom } = useScreenInsets();
  return [
    styles.column,
    styles.grow,
    { paddingTop: top + space.sm, paddingBottom: bottom + space.lg },
  ];
}

/**
 * A page under the floating Header, clear of the keyboard. Its children scroll in a column, unless
 * `scroll` is false: then they fill the screen, and place themselves with `useContentStyle` or
 * `useScreenInsets`. A `footer` stays at the bottom.
 */
export function Screen({
  ref,
  title,
  onBack,
  actions,
  footer,
  scroll = true,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const { bottom } = useScreenInsets();
  const contentStyle = useContentStyle();
  const fieldInView = useFieldInView(ref);
  const heights = useRef({ page: Infinity, content: 0 });
  const [footerIsOverContent, setFooterOverContent] = useState(false);

  function measure(measured) {
    const { page, content } = Object.assign(heights.current, measured);
    setFooterOverContent(content > page + 1);
  }

  return (
    // Android draws edge to edge, so it no longer shrinks the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS !== 'web'}
      // The keyboard covers the home bar, so a footer need not keep clear of both.
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={styles.screen}
    >
      <Header title={title} onBack={onBack} actions={actions} />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            contentStyle,
            styles.spaced,
            Boolean(footer) && styles.aboveFooter,
          ]}
          ref={fieldInView.ref}
          onLayout={(event) => {
            measure({ page: event.nativeEvent.layout.height });
            fieldInView.onLayout(event);
          }}
          onContentSizeChange={(width, height) => measure({ content: height })}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {Boolean(footer) && (
        <View
          style={[
            styles.column,
            styles.footer,
            footerIsOverContent && styles.overContent,
            { paddingBottom: bottom + space.md },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  spaced: { gap: space.lg },
  aboveFooter: { paddingBottom: space.lg },
  footer: { gap: space.sm, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: 'transparent' },
  overContent: { borderTopColor: colors.hairline },
}));
