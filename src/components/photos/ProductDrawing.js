import { memo } from "react";
import { ART_SIZE, DRAWINGS, LOOKS, PAINTS, SHADE } from "../../data/artwork";
import { Path, Svg } from "./svgElements";

const VIEW_BOX = `0 0 ${ART_SIZE} ${ART_SIZE}`;

// Keeps a very pale shade from melting into the tile.
const EDGE = { stroke: PAINTS.outline, strokeWidth: 0.4 };

const Drawing = ({ type, category, shadeColor }) => {
  const [drawing, usualPaint] = LOOKS[type] ?? LOOKS[category] ?? LOOKS.makeup;
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {DRAWINGS[drawing].map(([paint, path], layer) =>
        paint === SHADE ? (
          <Path key={layer} d={path} fill={shadeColor ?? PAINTS[usualPaint]} {...EDGE} />
        ) : (
          <Path key={layer} d={path} fill={PAINTS[paint]} />
        )
      )}
    </Svg>
  );
};

/** A product of this type or category in its shade, filling its parent. */
export const ProductDrawing = memo(Drawing);
