import { formatCoordinates, isInMoscow, parseCoordinates } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../ui/Field';
import { Suggestion } from './Suggestion';

/**
 * Shows the pin's position, and moves the pin to what is typed or pasted. Half-typed text is not
 * called wrong until the field is left, or `isChecked`.
 */
export function CoordinatesField({ draft, editor, placeAt, hasPin, isChecked }) {
  const { t } = useTranslation();
  const [isTyping, setTyping] = useState(false);
  const typed = draft.typedCoordinates;
  const text = typed ?? (hasPin ? formatCoordinates(draft.position) : '');
  const { problem, suggestion, position } = parseCoordinates(text);

  function type(typedCoordinates) {
    setTyping(true);
    editor.change({ typedCoordinates });
    const read = parseCoordinates(typedCoordinates).position;
    if (read && isInMoscow(read)) placeAt(read);
  }

  function finishTyping() {
    setTyping(false);
    if (hasPin && typed?.trim() === '') editor.adjust({ typedCoordinates: null });
  }

  function findError() {
    if (!isChecked && (isTyping || text === '')) return null;
    if (problem) return t(`adding.coordinates.${problem}`);
    return isInMoscow(position) ? null : t('common.errors.outside_moscow');
  }

  return (
    <>
      <Field
        hideLabel
        label={t('adding.coordinates.label')}
        icon="locate-outline"
        placeholder={t('adding.coordinates.example')}
        value={text}
        error={findError()}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        // Android also selects all when the field first moves, as it may with the address above it.
        selectTextOnFocus={!isTyping}
        onChangeText={type}
        onBlur={finishTyping}
      />
      {suggestion && (
        <Suggestion
          value={formatCoordinates(suggestion)}
          onPress={() => type(formatCoordinates(suggestion))}
        />
      )}
    </>
  );
}
