import { countCharacters, spotFieldsSchema, TEXT_LIMITS } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeProblem } from '../../utils/wording/problems';
import { addressOf, foundAddress, isFarFrom, positionOf } from '../../utils/spotForm/spotDraft';
import { Field } from '../ui/Field';
import { AddressMatches } from './AddressMatches';
import { Suggestion } from './Suggestion';

const { max: LIMIT } = TEXT_LIMITS.address;
const COUNTER_FROM = LIMIT * 0.8;
const MATCHES_FROM = 3;
const HINTS = { offline: 'offline', answered: 'none' };

/** Follows the pin until the driver types their own address. Choosing a match moves the pin. */
export function AddressField({ draft, editor, lookupStatus, isChecked, placeAt }) {
  const { t } = useTranslation();
  const [hasTyped, setHasTyped] = useState(false);
  const { typedAddress, typedAt, givenAddress } = draft;
  // An address that is found under the driver's cursor would run into what they type.
  const [isAboutToType, setAboutToType] = useState(false);
  const address = isAboutToType ? '' : addressOf(draft);
  const found = foundAddress(draft);
  const isEmpty = address.trim() === '';
  const isLeftBehind = typedAddress !== null && typedAt && isFarFrom(typedAt, draft.position);
  const hint = isEmpty ? !found && HINTS[lookupStatus] : isLeftBehind && 'leftBehind';
  const error = isEmpty
    ? isChecked && t('adding.address.required')
    : describeProblem(spotFieldsSchema.shape.address, address);

  function keepText(text) {
    setAboutToType(false);
    editor.change({ typedAddress: text, typedAt: draft.isPlaced ? draft.position : null });
  }

  function type(text) {
    setHasTyped(true);
    keepText(text);
  }

  function takeAddress(place) {
    Keyboard.dismiss();
    setAboutToType(false);
    editor.change({
      typedAddress: null,
      givenAddress: { ...positionOf(place), address: place.address },
    });
  }

  function choose(place) {
    takeAddress(place);
    editor.change({ typedCoordinates: null });
    placeAt(place);
  }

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
        onChangeText={type}
        onFocus={() => setAboutToType(address === '')}
        onBlur={() => setAboutToType(false)}
      />
      {hasTyped && typedAddress?.trim().length >= MATCHES_FROM && !error && (
        <AddressMatches text={typedAddress} onChoose={choose} />
      )}
      {Boolean(found) && found !== address.trim() && (
        <Suggestion value={found} onPress={() => takeAddress(draft.lookup)} />
      )}
      {isEmpty && !found && givenAddress && (
        <Suggestion value={givenAddress.address} onPress={() => keepText(givenAddress.address)} />
      )}
    </>
  );
}
