import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

/**
 * Runs in the page. A half-faded label has too little contrast, so the check waits until nothing
 * moves, and is repeated if it found a fault while something did. A spinner never rests, hence the limits.
 */
async function findingsAtRest() {
  let moved = false;
  const styles = new MutationObserver(() => (moved = true));
  styles.observe(document.body, {subtree: true, attributeFilter: ['style']});
  const isPassing = animation => animation.effect.getComputedTiming().endTime !== Infinity;
  const isMoving = () =>
    moved || document.getAnimations().some(one => one.playState === 'running' && isPassing(one));
  async function rest() {
    for (let waits = 0; waits < 40; waits++) {
      moved = false;
      for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
      if (!isMoving()) return;
    }
  }
  for (let tries = 1; ; tries++) {
    await rest();
    const {violations} = await window.axe.run({resultTypes: ['violations']});
    const findings = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
    if (findings.length > 0 && isMoving() && tries < 3) continue;
    styles.disconnect();
    return findings;
  }
}

/** Fails on any serious or critical axe-core finding in what is on screen. */
export async function expectAccessible(page: Page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  expect(await page.evaluate(findingsAtRest)).toEqual([]);
}
