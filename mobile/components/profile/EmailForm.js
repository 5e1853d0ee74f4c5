import { emailSchema, readableEmail } from '@free-parking-map/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerCall } from '../../hooks/useServerCall';
import {
  describeEmailProblem,
  describeRefusal,
  describeSendFailure,
} from '../../utils/wording/signInWords';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { PasswordField } from './PasswordField';

/** Takes an address, with or without a password. Both handlers are async. */
export function EmailForm({ initialEmail, onAskForCode, onPassword }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(() => readableEmail(initialEmail));
  const [password, setPassword] = useState('');
  const [usesPassword, setUsesPassword] = useState(false);
  const [wasTried, setTried] = useState(false);
  const passwordInput = useRef(null);
  const call = useServerCall((address) =>
    usesPassword ? onPassword(address, password) : onAskForCode(address),
  );

  const emailProblem = describeEmailProblem(email);
  const passwordProblem = usesPassword && !password ? t('common.problems.required') : null;
  const refusal = usesPassword
    ? { password: describeRefusal(call.error, { unauthorized: 'profile.signIn.wrongPassword' }) }
    : { email: describeSendFailure(call.error) };

  function submit() {
    setTried(true);
    if (!emailProblem && !passwordProblem) call.run(emailSchema.parse(email));
  }

  const changing = (set) => (value) => {
    set(value);
    setTried(false);
    call.clearError();
  };

  return (
    <>
      <Field
        testID="sign-in-email"
        label={t('profile.signIn.email')}
        placeholder={t('profile.signIn.example')}
        error={(wasTried && emailProblem) || refusal.email}
        value={email}
        onChangeText={changing(setEmail)}
        onSubmitEditing={usesPassword ? () => passwordInput.current.focus() : submit}
        submitBehavior="submit"
        enterKeyHint={usesPassword ? 'next' : 'send'}
        inputMode="email"
        autoComplete={usesPassword ? 'username' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {usesPassword && (
        <PasswordField
          ref={passwordInput}
          label={t('profile.password.title')}
          error={(wasTried && passwordProblem) || refusal.password}
          value={password}
          onChangeText={changing(setPassword)}
          onSubmitEditing={submit}
          enterKeyHint="go"
        />
      )}
      <View>
        <Button
          title={t(usesPassword ? 'profile.signIn.action' : 'profile.signIn.sendCode')}
          busy={call.isPending}
          onPress={submit}
        />
        <Button
          variant="plain"
          title={t(usesPassword ? 'profile.signIn.useCode' : 'profile.signIn.usePassword')}
          disabled={call.isPending}
          onPress={() => changing(setUsesPassword)(!usesPassword)}
        />
      </View>
      <Text variant="muted" centred>
        {t(usesPassword ? 'profile.signIn.passwordNote' : 'profile.signIn.codeNote')}
      </Text>
    </>
  );
}
