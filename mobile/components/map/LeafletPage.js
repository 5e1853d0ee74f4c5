'use dom';

import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { MapSurface } from './MapSurface.web';

const useParsed = (text) => useMemo(() => JSON.parse(text), [text]);

/** The web build's map as a page of its own, which PageSurface shows in a web view. */
export default function LeafletPage({ move, layersText, labelsText, drawingsText, ...props }) {
  const surface = useRef(null);
  const shownCount = useRef(move.count);
  // The bridge makes each function anew with every message, which would reload the stored tiles.
  const uriOfFile = useRef(props.uriOfFile).current;

  useEffect(() => {
    if (move.count === shownCount.current) return;
    shownCount.current = move.count;
    surface.current.show(move.target);
  }, [move]);

  return (
    <MapSurface
      {...props}
      ref={surface}
      view={move.target}
      size={useWindowDimensions()}
      detail={{ layers: useParsed(layersText), labels: useParsed(labelsText) }}
      drawings={useParsed(drawingsText)}
      uriOfFile={uriOfFile}
    />
  );
}
