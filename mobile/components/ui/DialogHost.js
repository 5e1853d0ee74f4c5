import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { answerDialog, useDialogs } from '../../stores/messages/dialog';
import { guardTap } from '../../stores/tapGuard';
import { radius, shadows, sizes, space } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

function Dialog({ dialog }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { title, message, options, cancelTitle = t('common.cancel') } = dialog;
  const cancel = () => answerDialog(dialog, undefined);

  useBackButton(cancel);
  useEffect(() => {
    Keyboard.dismiss();
  }, [dialog]);

  return (
    <View style={styles.scrim}>
      <Pressable
        onPress={() => guardTap(cancel)}
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancel}
        // The gesture rises from a button, which a phone would otherwise mount beside this view.
        collapsable={false}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" centred>
            {title}
          </Text>
          {Boolean(message) && <Text centred>{message}</Text>}
          <View style={styles.options}>
            {options.map(({ value, title: optionTitle, icon, destructive, selected }) => (
              <Button
                key={optionTitle}
                title={optionTitle}
                icon={selected ? 'checkmark' : icon}
                variant={options.length === 1 || selected ? 'filled' : 'outline'}
                color={destructive ? colors.destructive : colors.primary}
                onPress={() => answerDialog(dialog, value)}
              />
            ))}
            <Button variant="plain" title={cancelTitle} onPress={cancel} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

/** Not a native Modal, since iOS cannot open the camera while one is still closing. */
export function DialogHost({ children }) {
  const styles = useStyles();
  const dialog = useDialogs(({ dialogs }) => dialogs[0]);
  return (
    <>
      <View
        style={styles.app}
        aria-hidden={Boolean(dialog)}
        inert={Boolean(dialog)}
        collapsable={false}
      >
        {children}
      </View>
      {dialog && <Dialog dialog={dialog} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  app: { flex: 1 },
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '88%',
    borderRadius: radius.sheet,
    backgroundColor: colors.floating,
    ...shadows.floating,
  },
  content: { gap: space.md, padding: space.gutter, paddingBottom: space.sm },
  options: { gap: space.sm, marginTop: space.xs },
}));
