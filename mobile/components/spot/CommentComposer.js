import { commentEditSchema, countCharacters, TEXT_LIMITS } from '@free-parking-map/rules';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { withAccount } from '../../stores/account/withAccount';
import { closeComposer, setDraft, useCommentDrafts } from '../../stores/drafts/commentDrafts';
import { writes } from '../../stores/engine';
import { sizes } from '../../theme';
import { describeProblem } from '../../utils/wording/problems';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Field } from '../ui/Field';

const LIMIT = TEXT_LIMITS.comment.max;

/** Writes a new comment, or edits `comment`. Closing it keeps the text as a draft. */
export function CommentComposer({ spotId, comment }) {
  const { t } = useTranslation();
  const draftId = comment?.id ?? spotId;
  const savedText = comment?.text ?? '';
  const text = useCommentDrafts(({ drafts }) => drafts[draftId]) ?? savedText;
  const [wasRefused, setWasRefused] = useState(false);
  const problem = describeProblem(commentEditSchema.shape.text, text);
  useBackButton(closeComposer, useIsFocused());

  function closeForGood() {
    closeComposer();
    setDraft(draftId, undefined);
  }

  const send = useOneAtATime(async () => {
    setWasRefused(Boolean(problem));
    if (problem) return;
    await withAccount(async () => {
      if (!comment) await writes.comment(spotId, text);
      else if (text.trim() !== savedText) await writes.editComment(comment, text);
      closeForGood();
    });
  });

  return (
    <>
      <Field
        autoFocus
        multiline
        label={t('spot.comments.field')}
        placeholder={t('spot.comments.placeholder')}
        value={text}
        limit={LIMIT}
        error={wasRefused || countCharacters(text.trim()) > LIMIT ? problem : null}
        onChangeText={(typed) => setDraft(draftId, typed === savedText ? undefined : typed)}
        inputStyle={styles.input}
      />
      <ButtonRow>
        {comment && (
          <Button
            compact
            variant="plain"
            title={t('spot.comments.discard')}
            onPress={closeForGood}
          />
        )}
        <Button compact variant="outline" title={t('common.close')} onPress={closeComposer} />
        <Button compact title={t(comment ? 'common.save' : 'spot.comments.send')} onPress={send} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // A long text scrolls inside the field, or it would push the buttons under the keyboard.
  input: { maxHeight: sizes.field * 2 },
});
