import { formatCoordinates, spotFieldsSchema, TEXT_LIMITS } from '@free-parking-map/rules';
import { useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { describeProblem } from '../../utils/wording/problems';
import { addressOf } from '../../utils/spotForm/spotDraft';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ConditionsPicker } from './ConditionsPicker';
import { DraftPhotos } from './DraftPhotos';
import { KindPicker } from './KindPicker';

/** Step 2: kind, conditions, description and photos. `spot` is the one being edited. */
export function DetailsStep({ draft, editor, spot, picker, banner, header, isSaving, onSave }) {
  const { t } = useTranslation();
  const { top } = useScreenInsets();
  const page = useRef(null);
  const descriptionTop = useRef(0);
  const mustShowHours = useRef(useRoute().params?.field === 'hours');
  const [isChecked, setChecked] = useState(false);
  const descriptionError = describeProblem(spotFieldsSchema.shape.description, draft.description);
  const backToPlace = () => editor.adjust({ step: 1 });

  function showHoursIfAsked({ nativeEvent }) {
    if (mustShowHours.current) page.current?.scrollTo({ y: nativeEvent.layout.y - top });
    mustShowHours.current = false;
  }

  function save() {
    Keyboard.dismiss();
    setChecked(true);
    if (draft.kind && !descriptionError) onSave();
    else page.current?.scrollTo({ y: draft.kind ? descriptionTop.current - top : 0 });
  }

  const footer = (
    <Button title={t('common.save')} busy={isSaving} disabled={picker.isPreparing} onPress={save} />
  );
  return (
    <Screen {...header} ref={page} onBack={backToPlace} footer={footer}>
      {banner}
      <Row
        icon="location-outline"
        title={addressOf(draft)}
        titleLines={2}
        detail={formatCoordinates(draft.position)}
        accessibilityHint={t('adding.changePlace')}
        onPress={backToPlace}
      />
      <KindPicker
        value={draft.kind}
        isChecked={isChecked}
        onChange={(kind) => editor.change({ kind })}
      />
      <ConditionsPicker
        value={draft.conditions}
        onChange={(conditions) => editor.change({ conditions })}
        onLayout={showHoursIfAsked}
      />
      <View onLayout={({ nativeEvent }) => (descriptionTop.current = nativeEvent.layout.y)}>
        <Field
          multiline
          label={t('adding.description.label')}
          value={draft.description}
          limit={TEXT_LIMITS.description.max}
          placeholder={t('adding.description.hint')}
          error={descriptionError}
          onChangeText={(description) => editor.change({ description })}
        />
      </View>
      <DraftPhotos draft={draft} editor={editor} spot={spot} picker={picker} />
    </Screen>
  );
}
