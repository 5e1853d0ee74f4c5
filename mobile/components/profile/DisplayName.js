import { profileEditSchema, TEXT_LIMITS } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerCall } from '../../hooks/useServerCall';
import { useTheme } from '../../hooks/useTheme';
import { setEditingName, useNamePrompt } from '../../stores/account/namePrompt';
import { writes } from '../../stores/engine';
import { sizes, space } from '../../theme';
import { describeError, describeProblem } from '../../utils/wording/problems';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function NameEditor({ profile: { displayName, hasDefaultName } }) {
  const { t } = useTranslation();
  const [name, setName] = useState(hasDefaultName ? '' : displayName);
  const [wasTried, setTried] = useState(false);
  const saving = useServerCall(async () => {
    if (name.trim() !== displayName) await writes.rename(name);
    setEditingName(false);
  });
  const problem = describeProblem(profileEditSchema.shape.displayName, name);
  const error = (wasTried && problem) || (saving.error && describeError(saving.error));
  const save = () => (problem ? setTried(true) : saving.run());

  return (
    <View style={styles.editor}>
      <Field
        label={t('profile.name.label')}
        placeholder={displayName}
        hint={t('profile.name.hint')}
        error={error}
        limit={TEXT_LIMITS.displayName.max}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setTried(false);
          saving.clearError();
        }}
        onSubmitEditing={save}
        enterKeyHint="done"
        autoFocus
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
      />
      <ButtonRow>
        <Button
          variant="outline"
          title={t(hasDefaultName ? 'profile.name.later' : 'common.cancel')}
          onPress={() => setEditingName(false)}
        />
        <Button title={t('common.save')} onPress={save} />
      </ButtonRow>
    </View>
  );
}

/** The name, which a tap turns into a field. */
export function DisplayName({ profile }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEditing = useNamePrompt((state) => state.isEditing);
  if (isEditing) return <NameEditor profile={profile} />;
  return (
    <Touchable
      aria-label={t('profile.name.edit', { name: profile.displayName })}
      onPress={() => setEditingName(true)}
      style={styles.name}
    >
      <Text variant="heading" centred style={styles.words}>
        {profile.displayName}
      </Text>
      <Icon name="pencil" size={sizes.iconSmall} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: {
    maxWidth: '100%',
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    marginTop: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1, minWidth: 0 },
  editor: { alignSelf: 'stretch', gap: space.md, marginVertical: space.md },
});
