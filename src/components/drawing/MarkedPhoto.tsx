import { memo } from "react";
import { Image, StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { toPathData, type Size, type Stroke, type Viewport } from "./geometry";

interface MarkedPhotoProps {
  uri: string;
  photo: Size;
  strokes: Stroke[];
  viewport: Viewport;
  canvas: Size;
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={toPathData(stroke.points)}
      fill="none"
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** The photo with its strokes, as `viewport` shows them on a canvas of the given size. */
export function MarkedPhoto({ uri, photo, strokes, viewport, canvas }: MarkedPhotoProps) {
  const { x, y, scale } = viewport;
  const viewBox = [-x, -y, canvas.width, canvas.height].map((length) => length / scale);
  return (
    <>
      <Image
        aria-hidden
        source={{ uri }}
        // Android would otherwise decode the photo at its first size on screen, and blur the zoom.
        resizeMethod="scale"
        fadeDuration={0}
        style={{
          position: "absolute",
          left: x,
          top: y,
          width: photo.width * scale,
          height: photo.height * scale,
        }}
      />
      <Svg {...canvas} viewBox={viewBox.join(" ")} style={StyleSheet.absoluteFill}>
        {strokes.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} />
        ))}
      </Svg>
    </>
  );
}
