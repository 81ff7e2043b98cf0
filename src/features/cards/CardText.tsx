import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

/** The picture is the same whatever text size the phone is set to. */
export function CardText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}
