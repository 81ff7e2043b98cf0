import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';

// A browser would otherwise let the keyboard reach controls that are out of sight.
const OUT_OF_SIGHT = Platform.select({web: {visibility: 'hidden'} as ViewStyle});

/** The content of a screen or a tab. Out of sight, it keeps its size and its scroll position. */
export function Page({children}: PropsWithChildren): ReactElement {
  const focused = useIsFocused();
  return <View style={[styles.page, !focused && OUT_OF_SIGHT]}>{children}</View>;
}

const styles = StyleSheet.create({page: {flex: 1}});
