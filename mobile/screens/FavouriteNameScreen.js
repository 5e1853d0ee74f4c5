import { favoriteSchema, TEXT_LIMITS } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileGate } from '../components/profile/ProfileGate';
import { Button } from '../components/ui/Button';
import { EmptyState, Loading } from '../components/ui/EmptyState';
import { Field } from '../components/ui/Field';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useAskBeforeDiscarding } from '../hooks/useAskBeforeDiscarding';
import { useFavoriteName } from '../hooks/useFavoriteName';
import { useOneAtATime } from '../hooks/useOneAtATime';
import { useSpot } from '../hooks/useSpot';
import { withAccount } from '../stores/account/withAccount';
import { writes } from '../stores/engine';
import { describeProblem } from '../utils/wording/problems';

function NameForm({ spotId }) {
  const { t } = useTranslation();
  const { spot, loading } = useSpot(spotId);
  const savedName = useFavoriteName(spotId) ?? '';
  const [name, setName] = useState(savedName);
  const problem = describeProblem(favoriteSchema.shape.name, name);
  const isChanged = name.trim() !== savedName;
  const { closeSaved } = useAskBeforeDiscarding(Boolean(spot) && isChanged, {
    title: t('saved.name.discardQuestion'),
    confirmTitle: t('saved.name.discard'),
  });

  const save = useOneAtATime(async () => {
    if (problem) return;
    await withAccount(async () => {
      if (isChanged) await writes.nameFavorite(spotId, name);
      closeSaved();
    });
  });

  if (!spot)
    return loading ? <Loading /> : <EmptyState icon="heart-outline" title={t('spot.gone')} />;
  return (
    <>
      <Text variant="strong">{spot.address}</Text>
      <Field
        label={t('saved.name.label')}
        placeholder={t('saved.name.example')}
        hint={t('saved.name.hint')}
        error={problem}
        limit={TEXT_LIMITS.favoriteName.max}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        enterKeyHint="done"
        autoFocus
      />
      <Button title={t('common.save')} onPress={save} />
    </>
  );
}

export function FavouriteNameScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('saved.name.title')}>
      <ProfileGate>{() => <NameForm spotId={route.params.spotId} />}</ProfileGate>
    </Screen>
  );
}
