import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ButtonProps} from 'react-native-paper';

import {Button} from '../../components/Button';
import {SPACE} from '../../components/theme';

/** A button for wet hands. It belongs in a `ButtonRow`. */
export function VatButton(props: ButtonProps): ReactElement {
  return (
    <Button
      mode="contained-tonal"
      {...props}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={styles.label}
    />
  );
}

export function ButtonRow({children}: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s},
  button: {flexGrow: 1, minWidth: '40%'},
  content: {minHeight: 64},
  label: {fontSize: 20, lineHeight: 26, marginHorizontal: SPACE.s},
});
