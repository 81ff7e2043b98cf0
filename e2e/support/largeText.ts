/**
 * Runs in the page. A browser has no text size setting that the app could read, so its text is
 * enlarged in place, within the limits that each text's props would give it on a phone.
 */
export function enlargeText(scale: number) {
  const holdsText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);
  function scaleOf(element) {
    const key = Object.keys(element).find(name => name.startsWith('__reactFiber'));
    for (let fiber = element[key]?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }
  for (const element of document.querySelectorAll(
    'body :not([data-large], [data-large] *, [role=img] *, [aria-hidden], style, script)',
  )) {
    // A text inside another inherits its size.
    if (!holdsText(element) || element.closest('[data-large]') || scaleOf(element) === 1) continue;
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scaleOf(element)}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scaleOf(element)}px`;
    element.dataset.large = '';
  }
}

/** Runs in the page. The labels of buttons that are cut short. */
export function clippedButtons() {
  return [...document.querySelectorAll('[data-testid=button-text]')]
    .filter(label => label.clientWidth > 0 && label.scrollWidth > label.clientWidth + 1)
    .map(label => label.textContent);
}
