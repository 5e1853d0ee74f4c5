import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChosenPoint } from '../../hooks/useChosenPoint';
import { useDuplicates } from '../../hooks/useDuplicates';
import { useAskBeforeLeaving } from '../../hooks/useAskBeforeLeaving';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useSpotDraft } from '../../hooks/useSpotDraft';
import { useTheme } from '../../hooks/useTheme';
import { goBack } from '../../stores/navigation/navigationRef';
import { openSpot } from '../../stores/navigation/openSpot';
import { withAccount } from '../../stores/account/withAccount';
import { showOnMap, useMapStore } from '../../stores/map/view';
import { MAP_ZOOMS } from '../../utils/map/mapView';
import { fieldsOf, positionOf } from '../../utils/spotForm/spotDraft';
import { roomForPhotos } from '../photos/roomForPhotos';
import { IconButton } from '../ui/IconButton';
import { DetailsStep } from './DetailsStep';
import { DraftBanner } from './DraftBanner';
import { giveToExisting } from './giveToExisting';
import { PlaceStep } from './PlaceStep';
import { saveDraft } from './saveDraft';

/** Opens the spot, with its pin waiting on the map behind. */
function showSpot(id, position) {
  showOnMap({ ...position, zoom: MAP_ZOOMS.street, spotId: id });
  // The driver did not choose this view, so their next spot starts at their location again.
  useMapStore.setState({ movedAt: null });
  openSpot(id);
}

/** The two steps. `spot` is the one being edited; `onRestart` must mount the form afresh. */
export function SpotForm({ draftKey, spot, start, onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { draft, editor, isRestored } = useSpotDraft(draftKey, spot, start);
  const duplicates = useDuplicates(draft);
  const { close, leaveBy, isLeaving } = useAskBeforeLeaving(draft, editor);
  const [isSaving, setSaving] = useState(false);
  // Held here, so that Save waits for the photos even after a visit to step 1.
  const picker = usePhotoPicker({
    home: ['SpotForm', spot ? { spotId: spot.id } : {}],
    limit: Math.max(0, roomForPhotos(spot) - draft.photos.length),
    onPhoto: editor.addPhoto,
    // An edit that had changed nothing left no draft, and so reopens at step 1.
    onResume: () => spot && editor.adjust({ step: 2 }),
  });

  const isForHours = useRoute().params?.field === 'hours';
  useEffect(() => {
    if (isForHours) editor.adjust({ step: 2 });
  }, [isForHours, editor]);

  const save = useOneAtATime(async () => {
    // A sync has brought another spot here since step 1.
    if (duplicates.needsAnswer) return editor.adjust({ step: 1 });
    setSaving(true);
    if (!(await withAccount(() => saveDraft(editor, spot, duplicates.ids)))) {
      return setSaving(false);
    }
    editor.closeSaved();
    leaveBy(spot ? goBack : () => showSpot(draft.id, draft.position));
  });

  async function takeExisting(existing, situation) {
    const gifts = { fields: fieldsOf(draft), photos: draft.photos };
    if (!(await giveToExisting(existing, situation, gifts))) return;
    editor.closeSaved();
    leaveBy(() => showSpot(existing.id, positionOf(existing)));
  }

  function startOver() {
    editor.discard();
    onRestart();
  }

  useChosenPoint(start.point, editor, { onStartOver: startOver, onMoved: onRestart });

  const shared = {
    draft,
    editor,
    spot,
    banner: isRestored && <DraftBanner onStartOver={startOver} />,
    header: {
      title: t(spot ? 'adding.editTitle' : 'adding.addTitle', { step: draft.step }),
      actions: (
        <IconButton
          icon="close"
          color={colors.destructive}
          label={t('common.close')}
          onPress={close}
        />
      ),
    },
  };
  return draft.step === 1 ? (
    <PlaceStep {...shared} duplicates={duplicates} onSame={!spot && takeExisting} />
  ) : (
    <DetailsStep {...shared} picker={picker} isSaving={isSaving || isLeaving} onSave={save} />
  );
}
