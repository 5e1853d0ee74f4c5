import { CODE_LIMITS, MINUTE_MS, readableEmail } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSecondsLeft } from '../../hooks/useSecondsLeft';
import { useServerCall } from '../../hooks/useServerCall';
import { requestCode, useSignInState } from '../../stores/account/signInCalls';
import { showToast } from '../../stores/messages/toast';
import { sizes, space, type } from '../../theme';
import { describeRefusal, describeSendFailure, readCode } from '../../utils/wording/signInWords';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

const RESEND_AFTER_MS = MINUTE_MS;

/** Takes the code that was sent to `email`. `onCode` is async, and its failure is shown here. */
export function CodeForm({ email, submitTitle, onCode, children }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isShort, setShort] = useState(false);
  const sentAt = useSignInState(({ sentCode }) => sentCode?.at ?? 0);
  const secondsLeft = useSecondsLeft(sentAt + RESEND_AFTER_MS);
  const verify = useServerCall(onCode);
  const resend = useServerCall(async () => {
    verify.clearError();
    await requestCode(email);
    setCode('');
    showToast(t('profile.code.resent'));
  });

  const isWhole = (digits) => digits.length === CODE_LIMITS.digits;
  const submit = () => (isWhole(code) ? verify.run(code) : setShort(true));

  function change(text) {
    const digits = readCode(text);
    // A seventh digit changes nothing, and must not spend another of the five tries.
    if (digits === code) return;
    setCode(digits);
    setShort(false);
    verify.clearError();
    resend.clearError();
    if (isWhole(digits)) verify.run(digits);
  }

  const error =
    (isShort && t('profile.code.short')) ||
    describeRefusal(verify.error, { unauthorized: 'profile.code.wrong' }) ||
    describeSendFailure(resend.error);

  return (
    <>
      <Text centred>
        {t('profile.code.sentTo')} <Text variant="strong">{readableEmail(email)}</Text>
      </Text>
      <Field
        testID="sign-in-code"
        label={t('profile.code.label')}
        hint={t('profile.code.hint', { minutes: CODE_LIMITS.lifetimeMs / MINUTE_MS })}
        error={error}
        value={code}
        onChangeText={change}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.digits}
      />
      <View>
        <Button title={submitTitle} busy={verify.isPending} onPress={submit} />
        {secondsLeft > 0 ? (
          <View style={styles.countdown}>
            <Text variant="muted" centred>
              {t('profile.code.resendIn', { secondsLeft })}
            </Text>
          </View>
        ) : (
          <Button
            variant="plain"
            title={t('profile.code.resend')}
            busy={resend.isPending}
            onPress={() => resend.run()}
          />
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.button, justifyContent: 'center' },
  digits: { fontSize: type.heading.fontSize, letterSpacing: space.sm },
});
