import { memo, useId } from "react";
import Svg, { ClipPath, G, Line, Path, Rect, Text as SvgText } from "react-native-svg";
import type { Drawing, Shape } from "./Drawing";

/** MathJax crops a stretched stroke with a nested `<svg>`, which native renderers misplace. */
function CroppedShape({ shape }: { shape: Shape }) {
  const clipId = useId();
  const { x = "0", y = "0", viewBox = "", transform = "" } = shape.props;
  const [left = 0, top = 0, width = 0, height = 0] = viewBox.split(" ").map(Number);
  return (
    <G transform={`${transform} translate(${Number(x) - left},${Number(y) - top})`.trim()}>
      <ClipPath id={clipId}>
        <Rect x={left} y={top} width={width} height={height} />
      </ClipPath>
      <G clipPath={`url(#${clipId})`}>{shape.children.map(renderShape)}</G>
    </G>
  );
}

function renderShape(shape: Shape, index: number) {
  switch (shape.tag) {
    case "path":
      return <Path key={index} {...shape.props} />;
    case "rect":
      return <Rect key={index} {...shape.props} />;
    case "line":
      return <Line key={index} {...shape.props} />;
    case "svg":
      return <CroppedShape key={index} shape={shape} />;
    case "text":
      return (
        <SvgText key={index} {...shape.props}>
          {shape.text}
        </SvgText>
      );
    default:
      return (
        <G key={index} {...shape.props}>
          {shape.children.map(renderShape)}
        </G>
      );
  }
}

interface FormulaSvgProps {
  drawing: Drawing;
  /** The size of one em, in points. */
  emSize: number;
  color: string;
}

export const FormulaSvg = memo(function FormulaSvg({ drawing, emSize, color }: FormulaSvgProps) {
  return (
    <Svg
      viewBox={drawing.viewBox}
      width={drawing.widthEm * emSize}
      height={(drawing.ascentEm + drawing.depthEm) * emSize}
    >
      <G fill={color} stroke={color} strokeWidth={0} transform="scale(1,-1)">
        {drawing.shapes.map(renderShape)}
      </G>
    </Svg>
  );
});
