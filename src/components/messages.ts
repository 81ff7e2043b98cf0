import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

import {describeError} from '../utils/errors';

export function showStatus(text: string): void {
  Toast.show({type: 'success', text1: text, visibilityTime: 3000});
  AccessibilityInfo.announceForAccessibility(text);
}

/** A `catch` handler that shows what failed and why: `.catch(reportFailure('Not saved'))`. */
export function reportFailure(what: string): (error: unknown) => void {
  return error => {
    const cause = describeError(error);
    Toast.show({type: 'error', text1: what, text2: cause, visibilityTime: 8000});
    AccessibilityInfo.announceForAccessibility(`${what}. ${cause}`);
  };
}
