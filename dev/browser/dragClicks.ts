/** The distance at which a swipeable row starts to move. */
const DRAG_THRESHOLD_PX = 10;

/** A phone cancels a press once a gesture starts. A browser still sends `click` at the end of a mouse drag. */
export function suppressClicksAfterDrags(): void {
  let startX = 0;
  let hasDragged = false;
  const options = { capture: true };

  function startPress({ clientX }: PointerEvent): void {
    startX = clientX;
    hasDragged = false;
  }

  function trackMove({ clientX, buttons }: PointerEvent): void {
    hasDragged ||= buttons !== 0 && Math.abs(clientX - startX) > DRAG_THRESHOLD_PX;
  }

  function filterClick(event: MouseEvent): void {
    // A click from the keyboard or a script has a `detail` of 0.
    if (hasDragged && event.detail > 0) event.stopPropagation();
  }

  window.addEventListener('pointerdown', startPress, options);
  window.addEventListener('pointermove', trackMove, options);
  window.addEventListener('click', filterClick, options);
}
