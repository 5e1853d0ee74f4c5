import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeForm } from '../components/profile/CodeForm';
import { EmailForm } from '../components/profile/EmailForm';
import { Button } from '../components/ui/Button';
import { Logo } from '../components/ui/Logo';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useProfile } from '../hooks/useProfile';
import { goBack } from '../stores/navigation/navigationRef';
import { useSession } from '../stores/account/session';
import {
  addressAwaitingCode,
  forgetSentCode,
  requestCode,
  signInWithCode,
  signInWithPassword,
} from '../stores/account/signInCalls';
import { sizes, space } from '../theme';

/** Once the driver is in, `closeSignInOnSuccess` closes this, and `withAccount` resumes their action. */
export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { expired } = useSession();
  const profile = useProfile();
  const [step, setStep] = useState(() => {
    const email = addressAwaitingCode();
    return { email: email ?? profile?.email ?? '', awaitsCode: Boolean(email) };
  });

  async function askForCode(email) {
    await requestCode(email);
    setStep({ email, awaitsCode: true });
  }

  async function finish(signingIn) {
    await signingIn;
    // A link can bring a driver here who is signed in already, so that no change closes the screen.
    if (navigation.isFocused()) goBack();
  }

  function startOver() {
    forgetSentCode();
    setStep({ ...step, awaitsCode: false });
  }

  return (
    <Screen title={t('profile.signIn.title')}>
      {step.awaitsCode ? (
        <CodeForm
          email={step.email}
          submitTitle={t('profile.signIn.action')}
          onCode={(code) => finish(signInWithCode(step.email, code))}
        >
          <Button variant="plain" title={t('profile.signIn.otherAddress')} onPress={startOver} />
        </CodeForm>
      ) : (
        <>
          <View style={styles.welcome}>
            <Logo size={sizes.header} />
            <Text centred>{t(expired ? 'profile.expired' : 'profile.guest.detail')}</Text>
          </View>
          <EmailForm
            initialEmail={step.email}
            onAskForCode={askForCode}
            onPassword={(email, password) => finish(signInWithPassword(email, password))}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { alignItems: 'center', gap: space.md } });
