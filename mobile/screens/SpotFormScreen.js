import { positionSchema } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotForm } from '../components/spotForm/SpotForm';
import { EmptyState, Loading } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useCanChangeSpot } from '../hooks/useCanChangeSpot';
import { useSpot } from '../hooks/useSpot';
import { goBack } from '../stores/navigation/navigationRef';
import { useSession } from '../stores/account/session';
import { draftKey } from '../stores/drafts/spotDrafts';

function EditableSpot({ spotId, form }) {
  const { t } = useTranslation();
  const { spot, loading } = useSpot(spotId);
  const canChange = useCanChangeSpot(spot);
  if (canChange) return form(spot);
  return (
    <Screen title={t('spot.menu.edit')}>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState
          icon={spot ? 'lock-closed-outline' : 'location-outline'}
          title={t(spot ? 'adding.notYours' : 'spot.gone')}
          message={!spot && t('spot.goneDetail')}
          action={{ title: t('common.back'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}

export function SpotFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const accountId = useSession((session) => session.accountId);
  const [attempt, setAttempt] = useState(0);
  const { spotId, likeSpotId, lat, lon } = route.params ?? {};
  const point = positionSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
  const like = useSpot(likeSpotId);

  // Only a link brings a guest here.
  if (!accountId) {
    return (
      <Screen title={t(spotId ? 'adding.editTitle' : 'adding.addTitle', { step: 1 })}>
        <EmptyState
          icon="person-outline"
          title={t(spotId ? 'adding.signInToEdit' : 'adding.signInTitle')}
          action={{
            title: t('profile.signIn.action'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      </Screen>
    );
  }

  if (like.loading) return <Loading />;

  const key = draftKey(accountId, spotId);
  const form = (spot) => (
    <SpotForm
      key={`${key}/${attempt}`}
      draftKey={key}
      spot={spot}
      start={spotId ? {} : { point, like: like.spot }}
      onRestart={() => setAttempt(attempt + 1)}
    />
  );
  return spotId ? <EditableSpot spotId={spotId} form={form} /> : form();
}
