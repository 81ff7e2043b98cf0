import {useRef, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

import {isStray, type Tap, type TapTarget} from './secondTaps';

function tapOf(event: GestureResponderEvent): Tap {
  const {pageX: x, pageY: y, timestamp: at} = event.nativeEvent;
  // React Native's published types leave out its nodes' DOM methods.
  const target = event.target as unknown as TapTarget;
  return {x, y, at, target, text: target.textContent};
}

/**
 * Takes a stray second tap for itself, so that no control beneath it is pressed. Touches are offered
 * down the React tree, so that includes dialogs and libraries' controls.
 */
export function SecondTapGuard({children}: PropsWithChildren): ReactElement {
  const last = useRef<Tap>(null);
  const touching = useRef<Tap>(null);

  function claim(event: GestureResponderEvent): boolean {
    const tap = tapOf(event);
    const stray = isStray(last.current, tap);
    touching.current = stray ? null : tap;
    return stray;
  }

  // A control acts when the finger lifts, so the wait counts from there.
  function lift({nativeEvent}: GestureResponderEvent): void {
    if (touching.current) last.current = {...touching.current, at: nativeEvent.timestamp};
  }

  return (
    <View onStartShouldSetResponderCapture={claim} onTouchEndCapture={lift} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
