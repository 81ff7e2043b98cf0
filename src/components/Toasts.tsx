import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';

import {SPACE, useColors} from './theme';

// Above a screen's main button, which stays within reach.
const LIFT = 84;

function Message({type, text1, text2, isVisible}: ToastConfigParams<unknown>): ReactElement | null {
  const colors = useColors();
  if (!isVisible) return null;
  const [backgroundColor, color] =
    type === 'error'
      ? [colors.errorContainer, colors.onErrorContainer]
      : [colors.inverseSurface, colors.inverseOnSurface];
  return (
    <View role={type === 'error' ? 'alert' : 'status'} style={[styles.toast, {backgroundColor}]}>
      <Text variant="titleSmall" style={{color}}>
        {text1}
      </Text>
      {text2 ? <Text style={{color}}>{text2}</Text> : null}
    </View>
  );
}

const show = (params: ToastConfigParams<unknown>): ReactElement => <Message {...params} />;
const CONFIG = {success: show, error: show};

export function Toasts(): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast config={CONFIG} position="bottom" bottomOffset={bottom + LIFT} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none', overflow: 'hidden'},
  toast: {width: '92%', maxWidth: 520, padding: SPACE.m, borderRadius: 8, pointerEvents: 'none'},
});
