import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type Role} from 'react-native';
import {Text} from 'react-native-paper';

import {FONTS} from '../../components/theme';

const LEAST = {width: 240, height: 64};

interface Props {
  digits: string;
  color: string;
  role?: Role;
}

/** Takes the height that the screen has to spare, and draws the digits as large as fit. */
export function BigDigits({digits, color, role}: Props): ReactElement {
  const [box, setBox] = useState(LEAST);
  // A digit is about 0.66 of the font size wide, and a colon half that.
  const ems = 0.66 * Math.max(5, digits.length) - 0.33 * (digits.split(':').length - 1);
  const fontSize = Math.floor(Math.min(box.width / ems, box.height));
  return (
    <View style={styles.box} onLayout={({nativeEvent}) => setBox(nativeEvent.layout)}>
      <Text
        role={role}
        allowFontScaling={false}
        style={[styles.digits, {color, fontSize, lineHeight: fontSize * 1.15}]}>
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {flexGrow: 1, minHeight: LEAST.height, alignItems: 'center', justifyContent: 'center'},
  digits: {position: 'absolute', fontFamily: FONTS.strong, fontVariant: ['tabular-nums']},
});
