import { isReservedName } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { useEngineState } from '../stores/engine';

/** Who wrote a spot or a comment. The driver's own new name shows before it has been sent. */
export function useAuthorName({ authorId, authorName }) {
  const { t } = useTranslation();
  const name = useEngineState(({ profile }) =>
    profile?.id === authorId ? profile.displayName : authorName,
  );
  if (typeof name !== 'string') return t('spot.formerDriver');
  // Release 1.0.0 let a driver take a name such as "You".
  return isReservedName(name) ? t('profile.name.lookalike', { name }) : name;
}
