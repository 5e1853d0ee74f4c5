import { MOSCOW_BOX } from '@free-parking-map/rules';
import { Fragment, memo } from 'react';
import { Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

// Above the tile layers. Only Android heeds it.
const FIRST_Z_INDEX = 3;
// A native map cannot recolour tiles. Any darker, and their names would be hard to read.
const NIGHT_SHADE = 'rgba(10, 8, 28, 0.38)';
const { south, west, north, east } = MOSCOW_BOX;
const WHOLE_MAP = {
  parts: [
    [
      [south - 5, west - 5],
      [south - 5, east + 5],
      [north + 5, east + 5],
      [north + 5, west - 5],
    ],
  ],
};

const Shape = memo(function Shape({ shape, fill, stroke = 'transparent', width = 0, ...shared }) {
  const [coordinates, ...holes] = shape.parts.map((part) =>
    part.map(([latitude, longitude]) => ({ latitude, longitude })),
  );
  const props = {
    ...shared,
    coordinates,
    strokeColor: stroke,
    strokeWidth: width,
    tappable: false,
  };
  return fill ? (
    <Polygon {...props} holes={holes} fillColor={fill} />
  ) : (
    <Polyline {...props} lineCap="round" lineJoin="round" />
  );
});

/**
 * The layers of `chooseDetail`, above the tiles. Apple Maps stacks whatever it is given in the order
 * of arrival, so there all is mounted anew when something beneath it changes, as the keys tell.
 */
export const NativeShapes = memo(function NativeShapes({ layers, layersKey, tilesKey, isNight }) {
  const keyOf = (name, ...beneath) => (Platform.OS === 'ios' ? `${name}/${beneath}` : name);
  return [
    isNight && (
      <Shape
        key={keyOf('shade', tilesKey)}
        testID="night-shade"
        shape={WHOLE_MAP}
        fill={NIGHT_SHADE}
        zIndex={FIRST_Z_INDEX}
      />
    ),
    <Fragment key={keyOf('layers', tilesKey, isNight, layersKey)}>
      {layers.flatMap(({ id, shapes, ...look }, index) =>
        shapes.map((shape) => (
          <Shape
            key={`${id}/${shape.id}`}
            testID={`shape-${id}`}
            shape={shape}
            zIndex={FIRST_Z_INDEX + 1 + index}
            {...look}
          />
        )),
      )}
    </Fragment>,
  ];
});
