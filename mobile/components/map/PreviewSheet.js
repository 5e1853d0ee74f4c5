import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useSpot } from '../../hooks/useSpot';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, shadows, sizes, space } from '../../theme';
import { SpotPreview } from '../spot/SpotPreview';
import { IconButton } from '../ui/IconButton';

// The library's own handle and background are named in English and announced as sliders.
const Background = ({ style }) => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};
const Handle = () => {
  const styles = useStyles();
  return <View style={styles.handle} />;
};

/** `onHeight` gets how much of the screen the sheet covers. */
export const PreviewSheet = memo(function PreviewSheet({ spotId, onClose, onHeight }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top, bottom } = useScreenInsets();
  const maxHeight = useWindowDimensions().height - top - 2 * sizes.touch;

  useBackButton(onClose, useIsFocused());

  // It rises once, with its content: as a spinner first, it would lay the map out twice.
  const { loading } = useSpot(spotId);
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && !loading) setOpen(true);
  if (!isOpen) return null;

  return (
    <BottomSheet
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      // As one accessible element it would hide its buttons from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="region"
          aria-label={t('map.preview')}
          style={[styles.content, { paddingBottom: bottom + space.md }]}
          onLayout={({ nativeEvent }) =>
            onHeight(Math.min(maxHeight, nativeEvent.layout.height + space.lg))
          }
        >
          <SpotPreview key={spotId} spotId={spotId} />
          <IconButton
            icon="close"
            label={t('common.close')}
            color={colors.muted}
            style={styles.close}
            onPress={onClose}
          />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.floating,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.logo,
    height: space.xs,
    marginTop: space.sm,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.mauve,
  },
  content: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
  },
  close: { position: 'absolute', top: 0, right: space.xs },
}));
