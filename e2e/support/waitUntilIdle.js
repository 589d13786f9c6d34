/** Runs in the page. A change of the canvas reaches the screen within `idleFrameTarget` frames. */
async function waitForIdleFrames(idleFrameTarget) {
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => (idleFrameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (idleFrameCount < idleFrameTarget) {
    await new Promise(requestAnimationFrame);
    const isBusy =
      document.querySelector('[role=progressbar]') !== null ||
      document.getAnimations().some((animation) => animation.playState === 'running');
    idleFrameCount = isBusy ? 0 : idleFrameCount + 1;
  }
  observer.disconnect();
}

/** Resolves once the page shows no progress, runs no animation and has stopped changing. */
export function waitUntilIdle(page) {
  return page.evaluate(waitForIdleFrames, 4);
}
