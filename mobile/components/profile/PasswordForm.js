import { passwordSchema, TEXT_LIMITS } from '@free-parking-map/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerCall } from '../../hooks/useServerCall';
import { withAccount } from '../../stores/account/withAccount';
import { savePassword } from '../../stores/account/session';
import { requestCode, signInWithCode } from '../../stores/account/signInCalls';
import { describeProblem } from '../../utils/wording/problems';
import { describeRefusal, describeSendFailure } from '../../utils/wording/signInWords';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { CodeForm } from './CodeForm';
import { PasswordField } from './PasswordField';

/** Sets the password. Without the current one, the server may first want a code from the mailbox. */
export function PasswordForm({ profile: { email, hasPassword }, onSaved }) {
  const { t } = useTranslation();
  const [current, setCurrent] = useState('');
  const [password, setPassword] = useState('');
  const [isForgotten, setForgotten] = useState(false);
  const [awaitsCode, setAwaitsCode] = useState(false);
  const [wasTried, setTried] = useState(false);
  const newInput = useRef(null);
  // A first password whose answer was lost must not turn the form into another.
  const [hadPassword] = useState(hasPassword);
  const needsCurrent = hadPassword && !isForgotten;

  /** Gives the error that the form should show. A 401 is left to `withAccount`. */
  async function trySaving() {
    try {
      await savePassword({ password, ...(needsCurrent && { currentPassword: current }) });
    } catch (error) {
      if (error.code === 'unauthorized') throw error;
      return error;
    }
    onSaved();
  }

  const save = useServerCall(async () => {
    const error = await withAccount(trySaving);
    if (!error) return;
    if (error.code !== 'forbidden' || needsCurrent) throw error;
    await requestCode(email);
    setAwaitsCode(true);
  });

  async function finishWithCode(code) {
    await signInWithCode(email, code);
    // The code is spent, so a failure from here on belongs to the form, which can be sent again.
    setAwaitsCode(false);
    await save.run();
  }

  if (awaitsCode) {
    return (
      <CodeForm email={email} submitTitle={t('profile.password.save')} onCode={finishWithCode} />
    );
  }

  const currentProblem = needsCurrent && !current ? t('common.problems.required') : null;
  const newProblem = describeProblem(passwordSchema, password);
  const isAboutCurrent = needsCurrent && ['forbidden', 'rate_limited'].includes(save.error?.code);
  const refusal = isAboutCurrent
    ? { current: describeRefusal(save.error, { forbidden: 'profile.password.wrong' }) }
    : { new: describeSendFailure(save.error) };

  function submit() {
    setTried(true);
    if (!currentProblem && !newProblem) save.run();
  }

  const changing = (set) => (value) => {
    set(value);
    save.clearError();
  };

  return (
    <>
      <Text>{t(needsCurrent ? 'profile.password.changeIntro' : 'profile.password.setIntro')}</Text>
      {needsCurrent && (
        <PasswordField
          label={t('profile.password.current')}
          error={(wasTried && currentProblem) || refusal.current}
          value={current}
          onChangeText={changing(setCurrent)}
          onSubmitEditing={() => newInput.current.focus()}
          submitBehavior="submit"
          enterKeyHint="next"
        />
      )}
      <PasswordField
        isNew
        ref={newInput}
        label={t('profile.password.new')}
        hint={t('profile.password.hint', TEXT_LIMITS.password)}
        error={(wasTried && newProblem) || refusal.new}
        value={password}
        onChangeText={changing(setPassword)}
        onSubmitEditing={submit}
        enterKeyHint="done"
      />
      <View>
        <Button title={t('profile.password.save')} busy={save.isPending} onPress={submit} />
        {needsCurrent && (
          <Button
            variant="plain"
            title={t('profile.password.forgotten')}
            onPress={() => changing(setForgotten)(true)}
          />
        )}
      </View>
    </>
  );
}
