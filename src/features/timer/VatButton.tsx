import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {SPACE, useColors} from '../../components/theme';

const LONG_LABEL = 18;

interface Props {
  children: string;
  /** A smaller second line, which a screen reader gives as the hint. */
  detail?: string | null;
  /** The one thing to do next. */
  lead?: boolean;
  /** Takes twice a neighbour's width. */
  wide?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A button for wet hands, in a `ButtonRow`. Unlike Paper's, it wraps a long label. */
export function VatButton({children, detail, lead, wide, disabled, onPress}: Props): ReactElement {
  const colors = useColors();
  const [backgroundColor, color] = lead
    ? [colors.primary, colors.onPrimary]
    : [colors.secondaryContainer, colors.onSecondaryContainer];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={children}
      accessibilityHint={detail ?? undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor}, wide && styles.wide, disabled && styles.disabled]}>
      <>
        <Text
          variant={children.length > LONG_LABEL ? 'titleMedium' : 'titleLarge'}
          maxFontSizeMultiplier={1.3}
          style={[styles.text, {color}]}>
          {children}
        </Text>
        {detail ? (
          <Text
            aria-hidden
            variant="bodyMedium"
            maxFontSizeMultiplier={1.3}
            style={[styles.text, {color}]}>
            {detail}
          </Text>
        ) : null}
      </>
    </TouchableRipple>
  );
}

export function ButtonRow({children}: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.s},
  button: {flex: 1, minHeight: 64, justifyContent: 'center', padding: SPACE.xs, borderRadius: 14},
  wide: {flex: 2},
  disabled: {opacity: 0.4},
  text: {textAlign: 'center'},
});
