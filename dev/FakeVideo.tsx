import { useEffect, useState } from "react";
import Svg, { Circle, Ellipse, G, Line, Path, Rect, Text } from "react-native-svg";
import type { CameraFacing } from "../src/services/live-class/CallService";

const FRAME_INTERVAL_MS = 125;
const FILL_PARENT = { width: "100%", height: "100%" };
const CHALK_COLOR = "#f2f5ee";

function useElapsedSec(): number {
  const [frameIndex, setFrameIndex] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setFrameIndex((index) => index + 1), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (frameIndex * FRAME_INTERVAL_MS) / 1000;
}

function FakeTeacher() {
  const elapsedSec = useElapsedSec();
  const offsetX = 3 * Math.sin(elapsedSec * 1.4);
  return (
    <Svg {...FILL_PARENT} viewBox="0 0 320 200" preserveAspectRatio="xMidYMid slice">
      <Rect width={320} height={200} fill="#2b3157" />
      <Rect x={16} y={24} width={88} height={70} rx={4} fill="#17332b" stroke="#8a6a45" />
      <Path
        d="M24 60q9-30 18 0t18 0t18 0t18 0"
        fill="none"
        stroke={CHALK_COLOR}
        strokeWidth={1.5}
      />
      <Rect x={236} y={70} width={68} height={4} fill="#8a6a45" />
      <Path d="M244 70V42h9v28zM265 70V46h8v24z" fill="#ffc53d" />
      <Path d="M255 70V38h8v32zM276 70V50h18v20z" fill="#7fb0ff" />
      <G transform={`translate(${offsetX} 0)`}>
        <Ellipse cx={160} cy={92} rx={39} ry={48} fill="#1a1524" />
        <Path d="M92 200q4-60 68-62q64 2 68 62z" fill="#1f8a8a" />
        <Path d="M149 118h22v22q-11 12-22 0z" fill="#b97d55" />
        <Ellipse cx={160} cy={92} rx={28} ry={34} fill="#cf9468" />
        <Path d="M130 88q2-36 30-34q28-2 30 34q-20-6-30-22q-10 16-30 22z" fill="#1a1524" />
        <Circle cx={149} cy={93} r={2.4} fill="#1a1524" />
        <Circle cx={171} cy={93} r={2.4} fill="#1a1524" />
        <Ellipse
          cx={160}
          cy={111}
          rx={7}
          ry={2.6 + 1.4 * Math.sin(elapsedSec * 9)}
          fill="#7a2f33"
        />
      </G>
    </Svg>
  );
}

/** A cylinder that rolls down an incline, again and again. */
export function FakeBoard() {
  const progress = ((useElapsedSec() % 4) / 4) ** 2;
  const x = 62 + 100 * progress;
  const y = 34 + 45 * progress;
  return (
    <Svg {...FILL_PARENT} viewBox="0 0 320 180">
      <Rect x={-160} y={-90} width={640} height={360} fill="#17332b" />
      <G fill="none" stroke={CHALK_COLOR} strokeWidth={1.5} strokeLinejoin="round">
        <Path d="M32 36v80h178zM180 116a30 30 0 0 1 2.6-12.3" />
        <G transform={`translate(${x} ${y}) rotate(${progress * 450})`}>
          <Circle r={14} />
          <Line x2={14} stroke="#ffc53d" />
        </G>
      </G>
      <G fill={CHALK_COLOR} fontFamily="serif" fontStyle="italic">
        <Text x={164} y={113} fontSize={12}>
          θ
        </Text>
        <Text x={32} y={150} fontSize={16}>
          mg sin θ − f = ma, fR = Iα
        </Text>
      </G>
    </Svg>
  );
}

export function FakeCamera({ facing }: { facing: CameraFacing }) {
  return facing === "front" ? <FakeTeacher /> : <FakeBoard />;
}
