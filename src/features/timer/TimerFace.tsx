import type {ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Text} from 'react-native-paper';

import {ProgressRing} from './ProgressRing';
import {PHASE_LABELS, digitsOf} from './timerWords';
import {useClock} from './useClock';
import {FONTS, SPACE, useColors} from '../../components/theme';
import {secondsElapsed, secondsLeft, type Phase, type Timer} from '../../data/timers/timerRules';
import {formatDuration} from '../../utils/duration';

function shareLeft(timer: Timer, now: number): number {
  const left = secondsLeft(timer, now);
  return timer.cutAt === null && left > 0 ? left / (left + secondsElapsed(timer, now)) : 1;
}

interface Props {
  timer: Timer;
  phase: Phase;
}

/** The digits and the ring: the only part of the screen that a tick draws again. */
export function TimerFace({timer, phase}: Props): ReactElement {
  const colors = useColors();
  const {width, height} = useWindowDimensions();
  const digits = useClock(now => digitsOf(timer, now));
  const share = useClock(now => shareLeft(timer, now));
  const elapsed = useClock(now => formatDuration(secondsElapsed(timer, now)));

  const size = Math.min(width - 2 * SPACE.l, height * (phase === 'cut' ? 0.28 : 0.39));
  // A digit is about 0.65 of the font size wide, and a colon half that.
  const ems = 0.65 * digits.length - 0.35 * (digits.split(':').length - 1);
  const fontSize = (size * 0.84) / ems;
  const accents = {due: colors.error, paused: colors.outline, cut: colors.good};
  const color = {idle: colors.primary, running: colors.primary, ...accents}[phase];

  return (
    <View style={[styles.face, {width: size, height: size}]}>
      <ProgressRing share={share} color={color} />
      <Text role="status" variant="titleMedium" maxFontSizeMultiplier={1.3}>
        {PHASE_LABELS[phase]}
      </Text>
      <Text
        role="timer"
        allowFontScaling={false}
        style={[
          styles.digits,
          {fontSize, lineHeight: fontSize * 1.15},
          phase === 'due' && {color},
        ]}>
        {digits}
      </Text>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={1.2}
        style={[styles.tabular, {color: colors.onSurfaceVariant}]}>
        {phase === 'cut' ? 'after the rennet' : `${elapsed} since rennet`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  digits: {fontFamily: FONTS.strong, fontVariant: ['tabular-nums']},
  tabular: {fontVariant: ['tabular-nums']},
});
