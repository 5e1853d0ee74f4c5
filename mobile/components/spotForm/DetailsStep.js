import { formatCoordinates, spotFieldsSchema, TEXT_LIMITS } from '@free-parking-map/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeProblem } from '../../utils/problems';
import { addressOf } from '../../utils/spotDraft';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { DraftPhotos } from './DraftPhotos';
import { KindPicker } from './KindPicker';

/** Step 2: kind, description and photos. `spot` is the one being edited. */
export function DetailsStep({ draft, editor, spot, banner, header, isSaving, onSave }) {
  const { t } = useTranslation();
  const page = useRef(null);
  const [isChecked, setChecked] = useState(false);
  const [isPreparing, setPreparing] = useState(false);
  const descriptionError = describeProblem(spotFieldsSchema.shape.description, draft.description);
  const backToPlace = () => editor.adjust({ step: 1 });

  function save() {
    Keyboard.dismiss();
    setChecked(true);
    if (draft.kind && !descriptionError) onSave();
    else page.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <Button title={t('common.save')} busy={isSaving} disabled={isPreparing} onPress={save} />
  );
  return (
    <Screen {...header} ref={page} onBack={backToPlace} footer={footer}>
      {banner}
      <Row
        icon="location-outline"
        title={addressOf(draft)}
        detail={formatCoordinates(draft.position)}
        accessibilityHint={t('adding.changePlace')}
        onPress={backToPlace}
      />
      <KindPicker
        value={draft.kind}
        isChecked={isChecked}
        onChange={(kind) => editor.change({ kind })}
      />
      <Field
        multiline
        label={t('adding.description.label')}
        value={draft.description}
        limit={TEXT_LIMITS.description.max}
        hint={t('adding.description.hint')}
        error={descriptionError}
        onChangeText={(description) => editor.change({ description })}
      />
      <DraftPhotos
        draft={draft}
        editor={editor}
        spot={spot}
        isPreparing={isPreparing}
        onPreparing={setPreparing}
      />
    </Screen>
  );
}
