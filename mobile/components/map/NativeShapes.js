import { MOSCOW_BOX } from '@free-parking-map/rules';
import { memo } from 'react';
import { Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

// Only Android heeds it, and only for lines, which all lie over the areas.
const FIRST_Z_INDEX = 1;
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
 * The layers of `chooseDetail`, above the tiles. Apple Maps stacks all shapes in the order of
 * arrival, and Android its polygons, so those are mounted anew when something beneath them changes.
 * Android's lines are mounted anew with a new look, since one that is reordered gets its first back.
 */
export const NativeShapes = memo(function NativeShapes({ layers, layersKey, tilesKey, isNight }) {
  const isApple = Platform.OS === 'ios';
  const underShade = isApple ? tilesKey : '';
  const underLayers = `${underShade}/${isNight}/${layersKey}`;
  const keyOf = ({ fill, stroke, width }, index) =>
    isApple || fill ? underLayers : `${stroke}/${width}/${index}`;
  return [
    isNight && (
      <Shape
        key={`shade/${underShade}`}
        testID="night-shade"
        shape={WHOLE_MAP}
        fill={NIGHT_SHADE}
      />
    ),
    ...layers.flatMap(({ id, shapes, ...look }, index) =>
      shapes.map((shape) => (
        <Shape
          key={`${id}/${shape.id}/${keyOf(look, index)}`}
          testID={`shape-${id}`}
          shape={shape}
          zIndex={FIRST_Z_INDEX + index}
          {...look}
        />
      )),
    ),
  ];
});
