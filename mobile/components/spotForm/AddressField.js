import { countCharacters, spotFieldsSchema, TEXT_LIMITS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../utils/wording/problems';
import { addressOf, foundAddress } from '../../utils/spotForm/spotDraft';
import { Field } from '../ui/Field';
import { Suggestion } from './Suggestion';

const { max: LIMIT } = TEXT_LIMITS.address;
const COUNTER_FROM = LIMIT * 0.8;
const HINTS = { offline: 'offline', answered: 'none' };

/** Holds the looked-up address until the driver types their own. */
export function AddressField({ draft, editor, lookupStatus, isChecked }) {
  const { t } = useTranslation();
  const address = addressOf(draft);
  const found = foundAddress(draft);
  const isEmpty = address.trim() === '';
  const hint = isEmpty && !found && HINTS[lookupStatus];
  const error = isEmpty
    ? isChecked && t('adding.address.required')
    : describeProblem(spotFieldsSchema.shape.address, address);

  return (
    <>
      <Field
        label={t('adding.address.label')}
        placeholder={t(`adding.address.${lookupStatus === 'looking' ? 'looking' : 'placeholder'}`)}
        value={address}
        hint={hint && t(`adding.address.${hint}`)}
        error={error}
        limit={countCharacters(address) > COUNTER_FROM ? LIMIT : undefined}
        returnKeyType="done"
        onChangeText={(typedAddress) => editor.change({ typedAddress })}
      />
      {Boolean(found) && found !== address.trim() && (
        <Suggestion value={found} onPress={() => editor.change({ typedAddress: null })} />
      )}
    </>
  );
}
