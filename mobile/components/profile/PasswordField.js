import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

/** `isNew` lets the phone's password manager suggest a password instead of filling one in. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'profile.password.hide' : 'profile.password.show')}
          color={colors.muted}
          onPress={() => setShown(!isShown)}
          style={styles.eye}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ eye: { marginRight: -space.md } });
