import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFavoriteName } from '../../hooks/useFavoriteName';
import { useLostFavorite } from '../../hooks/useLostFavorite';
import { useNews } from '../../hooks/useNews';
import { useSpot } from '../../hooks/useSpot';
import { clearNews, markNewsSeen } from '../../stores/account/news';
import { engine } from '../../stores/engine';
import { openTab } from '../../stores/navigation/navigationRef';
import { openSpot } from '../../stores/navigation/openSpot';
import { RowGroup } from '../profile/RowGroup';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Row } from '../ui/Row';
import { NewsTags } from './NewsTags';

const SHOWN_AT_FIRST = 3;
const SHOWN_NEXT = 20;

function NewsRow({ item: { spotId, kinds } }) {
  const { t } = useTranslation();
  const { spot, loading } = useSpot(spotId);
  const name = useFavoriteName(spotId);
  const lost = useLostFavorite(spotId);
  const [title, detail] = lost
    ? [lost.title, lost.detail]
    : [name, spot?.address ?? t(loading ? 'common.loading' : 'spot.gone')].filter(Boolean);
  return (
    <Row
      title={title}
      titleLines={2}
      detail={detail}
      onPress={() => (lost ? openTab('Favourites') : openSpot(spotId))}
    >
      <NewsTags kinds={kinds} />
    </Row>
  );
}

/** What others did to the driver's spots. Looking at it takes the dot off Profile's tab. */
export function NewsList() {
  const { t } = useTranslation();
  const items = useNews();
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);

  useEffect(() => {
    if (isFocused && items.length > 0) markNewsSeen(engine.now());
  }, [isFocused, items]);

  if (items.length === 0) return null;
  const rest = items.length - shown;
  return (
    <View testID="what-changed">
      <RowGroup title={t('saved.news.title')}>
        {items.slice(0, shown).map((item) => (
          <NewsRow key={item.spotId} item={item} />
        ))}
        <ButtonRow>
          {rest > 0 && (
            <Button
              compact
              variant="plain"
              title={t('saved.news.more', { rest })}
              onPress={() => setShown(shown + SHOWN_NEXT)}
            />
          )}
          <Button compact variant="plain" title={t('saved.news.clear')} onPress={clearNews} />
        </ButtonRow>
      </RowGroup>
    </View>
  );
}
