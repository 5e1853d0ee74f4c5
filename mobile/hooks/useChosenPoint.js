import { isSamePoint } from '@free-parking-map/rules';
import { useEffect, useEffectEvent } from 'react';
import { choose } from '../stores/messages/dialog';
import { addressOf } from '../utils/spotForm/spotDraft';
import { i18n } from '../utils/wording/i18n';

const say = (key, values) => i18n.t(`adding.draft.${key}`, values);

/** A form opened for a `point` on the map may find an earlier draft, and asks which is meant. */
export function useChosenPoint(point, editor, { onStartOver, onMoved }) {
  const ask = useEffectEvent(async () => {
    const draft = editor.read();
    if (!point || (draft.chosenPoint && isSamePoint(draft.chosenPoint, point))) return;
    const answer = await choose({
      title: say('reminder'),
      message: addressOf(draft),
      options: [
        { value: 'move', title: say('moveHere') },
        { value: 'restart', title: say('restartHere'), destructive: true },
      ],
      cancelTitle: say('finishFirst'),
    });
    if (answer === 'restart') onStartOver();
    if (answer !== 'move') return;
    const place = { position: point, isPlaced: true, typedCoordinates: null, typedAddress: null };
    editor.change({ ...place, chosenPoint: point, step: 1 });
    onMoved();
  });
  useEffect(() => {
    ask();
  }, []);
}
