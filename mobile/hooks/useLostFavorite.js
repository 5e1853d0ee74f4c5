import { useTranslation } from 'react-i18next';
import { useNewsStore } from '../stores/account/news';
import { useActivity } from './useActivity';
import { useDistricts } from './useDistricts';

/** `{ status, title, detail }` of a favourite that is hidden or deleted, or else undefined. */
export function useLostFavorite(spotId) {
  const { t } = useTranslation();
  const { districts } = useDistricts();
  const isHere = (item) => item.spotId === spotId;
  const address = useNewsStore(({ items }) => items.find(isHere)?.address);
  const gone = useActivity().goneFavorites.find(isHere);
  if (!gone) return undefined;
  const district = districts.find(({ id }) => id === gone.districtId);
  const place = [t(`common.kinds.${gone.kind}`), district?.name].filter(Boolean).join(' · ');
  const [title, detail] = [gone.name, address, place].filter(Boolean);
  return { status: gone.status, title, detail };
}
