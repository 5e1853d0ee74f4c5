import { divIcon } from 'leaflet';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';
import { MarkerPicture } from './MarkerPicture';

// Leaflet stacks markers by their height on the screen, in pixels.
const Z_STEP = 10_000;

export const LeafletMarker = memo(function LeafletMarker({ drawing, onPress }) {
  const { lat, lon, side, anchorY, marker, label, testID } = drawing;
  const leafletMarker = useRef(null);
  const [html] = useState(() => document.createElement('div'));
  const position = useMemo(() => [lat, lon], [lat, lon]);
  const icon = useMemo(
    () =>
      divIcon({
        html,
        className: '',
        iconSize: [side, side],
        iconAnchor: [side / 2, side * anchorY],
      }),
    [html, side, anchorY],
  );
  const isButton = Boolean(marker);

  useEffect(() => {
    const element = leafletMarker.current.getElement();
    element.setAttribute('role', isButton ? 'button' : 'img');
    element.setAttribute('aria-label', label);
    element.dataset.testid = testID;
  }, [icon, isButton, label, testID]);

  const eventHandlers = {
    click: () => onPress(marker),
    keydown: ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onPress(marker),
  };
  return (
    <>
      <Marker
        ref={leafletMarker}
        position={position}
        icon={icon}
        interactive={isButton}
        keyboard={isButton}
        opacity={drawing.opacity}
        zIndexOffset={drawing.zIndex * Z_STEP}
        eventHandlers={eventHandlers}
      />
      {createPortal(<MarkerPicture {...drawing.picture} />, html)}
    </>
  );
});
