import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps, useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {useColors} from '../../components/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 48;
const AROUND = 2 * Math.PI * RADIUS;
const CIRCLE = {cx: 50, cy: 50, r: RADIUS, strokeWidth: 3.5, fill: 'none'};

/** Fills its parent. `share` of the ring is drawn, from the top. */
export function ProgressRing({share, color}: {share: number; color: string}): ReactElement {
  const drawn = useSharedValue(share);
  useEffect(() => drawn.set(withTiming(share, {duration: 400})), [drawn, share]);
  const arc = useAnimatedProps(() => ({strokeDashoffset: AROUND * (1 - drawn.get())}));
  return (
    <Svg aria-hidden viewBox="0 0 100 100" style={styles.ring}>
      <Circle {...CIRCLE} stroke={useColors().outlineVariant} />
      <AnimatedCircle {...CIRCLE} stroke={color} strokeDasharray={AROUND} animatedProps={arc} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute', width: '100%', height: '100%', transform: [{rotate: '-90deg'}]},
});
