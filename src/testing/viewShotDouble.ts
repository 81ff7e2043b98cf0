import {PNG} from 'pngjs';
import {NativeModules, PixelRatio, Platform, StyleSheet} from 'react-native';

/**
 * The native half of react-native-view-shot, written from RNViewShot.mm and ViewShot.java. It answers
 * with a blank PNG of the size that the phone would make.
 */
export function installViewShotDouble() {
  // This renderer has no native tags, so a view stands for its own.
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(view => view);

  const double = {
    /** The pixels that the view really covered. Any other size is a blurred copy of these. */
    drawn: null,
    async captureRef(view, {format, result, ...asked}) {
      const android = Platform.OS === 'android';
      if (android && view.props.collapsable !== false) throw new Error('No view found');
      if (format !== 'png' || result !== 'base64') throw new Error('The double makes only a PNG');
      const pixelsOf = ({width, height}, scale) => ({
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      });
      double.drawn = pixelsOf(StyleSheet.flatten(view.props.style), PixelRatio.get());
      const size = asked.width ? pixelsOf(asked, android ? 1 : PixelRatio.get()) : double.drawn;
      return PNG.sync.write(new PNG(size), {colorType: 6, filterType: 0}).toString('base64');
    },
  };
  // jest-expo's empty module is filled in, since the library may already hold it.
  NativeModules.RNViewShot.captureRef = double.captureRef;
  return double;
}
