import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { durationsMs } from "../../theme";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and shrinks while pressed. */
export function Touchable({ label, onPress, role = "button", style, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) =>
    scale.set(withTiming(value, { duration: durationsMs.fast }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={() => void onPress()}
      onPressIn={() => animateScale(0.97)}
      onPressOut={() => animateScale(1)}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
