import { memo, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { HiddenSpot } from '../components/moderation/HiddenSpot';
import { NoPhotos } from '../components/photos/NoPhotos';
import { PhotoCarousel } from '../components/photos/PhotoCarousel';
import { Banner } from '../components/spot/Banner';
import { CheckHistory } from '../components/spot/CheckHistory';
import { CommentComposer } from '../components/spot/CommentComposer';
import { Comments } from '../components/spot/Comments';
import { NavigateButton } from '../components/spot/NavigateButton';
import { Note } from '../components/spot/Note';
import { ReturnCard } from '../components/spot/ReturnCard';
import { SpotActions } from '../components/spot/SpotActions';
import { SpotHeading } from '../components/spot/SpotHeading';
import { StarPicker } from '../components/spot/StarPicker';
import { TrustCard } from '../components/spot/TrustCard';
import { AddAnotherButton } from '../components/spotForm/AddAnotherButton';
import { EmptyState, Loading } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useAuthorName } from '../hooks/useAuthorName';
import { useNewsIsRead } from '../hooks/useNews';
import { useOpenSpot } from '../hooks/useOpenSpot';
import { usePullToSync } from '../hooks/usePullToSync';
import { useSyncState } from '../hooks/useSyncState';
import { useSession } from '../stores/account/session';
import { closeComposer, useComposer } from '../stores/drafts/commentDrafts';
import { formatDate } from '../utils/wording/format';

/** Above the keyboard while a comment is being written, and the way to the spot otherwise. */
function Footer({ spot }) {
  const target = useComposer(({ target }) => (target?.spotId === spot.id ? target : null));
  useEffect(() => closeComposer, []);
  if (target) return <CommentComposer key={target.comment?.id} {...target} />;
  return (
    <>
      <ReturnCard onlyFor={spot.id} />
      <NavigateButton spot={spot} />
    </>
  );
}

function MissingSpot({ loading }) {
  const { t } = useTranslation();
  const { syncing } = useSyncState();
  const { onRefresh } = usePullToSync();
  return (
    <Screen title={t('spot.title')}>
      {loading || syncing ? (
        <Loading />
      ) : (
        <EmptyState
          icon="location-outline"
          title={t('spot.gone')}
          message={t('spot.goneDetail')}
          action={{ title: t('common.retry'), onPress: onRefresh }}
        />
      )}
    </Screen>
  );
}

const Opinions = memo(function Opinions({ spot }) {
  return (
    <>
      <CheckHistory checks={spot.checks} />
      <StarPicker spotId={spot.id} />
      <Comments spot={spot} />
    </>
  );
});

/** They are out of sight at first, so they are drawn after the rest of the page. */
function DeferredOpinions({ spot }) {
  const deferred = useDeferredValue(spot, null);
  return deferred && <Opinions spot={deferred} />;
}

function Detail({ spot }) {
  const { t } = useTranslation();
  const hasPhotos = spot.photos.length > 0;
  const pullToSync = usePullToSync();
  const author = useAuthorName(spot);
  const addedBy = t(spot.source ? 'spot.fromList' : 'spot.addedBy', {
    name: spot.source ?? author,
  });
  useNewsIsRead(spot.id);
  return (
    <Screen
      title={t('spot.title')}
      actions={<SpotActions spot={spot} />}
      footer={<Footer spot={spot} />}
      refreshControl={<RefreshControl {...pullToSync} />}
    >
      {spot.status === 'hidden' && (
        <Banner
          tone="info"
          icon="eye-off-outline"
          title={t('common.underReview')}
          message={t('spot.underReviewDetail')}
        />
      )}
      <AddAnotherButton spot={spot} />
      {hasPhotos && <PhotoCarousel spot={spot} />}
      <SpotHeading spot={spot} />
      <TrustCard spot={spot} />
      <Note icon="information-circle-outline">{t('common.disclaimer.line')}</Note>
      {Boolean(spot.description) && <Text selectable>{spot.description}</Text>}
      <Note icon="person-outline">{`${addedBy} · ${formatDate(spot.createdAt)}`}</Note>
      {!hasPhotos && <NoPhotos spot={spot} />}
      <DeferredOpinions spot={spot} />
    </Screen>
  );
}

export function SpotDetailScreen({ route }) {
  const { spotId } = route.params;
  const { spot, loading } = useOpenSpot(spotId);
  const isModerator = useSession((session) => session.isModerator);
  if (spot) return <Detail key={spot.id} spot={spot} />;
  return isModerator && !loading ? (
    <HiddenSpot spotId={spotId} />
  ) : (
    <MissingSpot loading={loading} />
  );
}
