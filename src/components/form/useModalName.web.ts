import {useEffect} from 'react';

/** Names the modal of a library that offers no way to. Null means that it is closed. */
export function useModalName(name: string | null): void {
  useEffect(() => {
    if (name === null) return;
    const label = (): void =>
      document.querySelector('[aria-modal]:not([aria-label])')?.setAttribute('aria-label', name);
    const observer = new MutationObserver(label);
    observer.observe(document.body, {childList: true, subtree: true});
    label();
    return () => observer.disconnect();
  }, [name]);
}
