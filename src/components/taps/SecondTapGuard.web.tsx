import {useEffect, type PropsWithChildren, type ReactNode} from 'react';

import {isStray, type Tap} from './secondTaps';

/** A browser presses a control with a click, whoever holds the touch, so the click is stopped. */
export function SecondTapGuard({children}: PropsWithChildren): ReactNode {
  useEffect(() => {
    let last: Tap | null = null;
    function check(event: MouseEvent): void {
      // A click made by a key or by code has no count, and no finger behind it.
      if (event.detail === 0) return;
      const {clientX: x, clientY: y, timeStamp: at} = event;
      const target = event.target as Node;
      const tap = {x, y, at, target, text: target.textContent};
      if (isStray(last, tap)) {
        event.stopPropagation();
        event.preventDefault();
      } else {
        last = tap;
      }
    }
    document.addEventListener('click', check, true);
    return () => document.removeEventListener('click', check, true);
  }, []);
  return children;
}
