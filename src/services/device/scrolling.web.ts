/**
 * A list learns where a scroll ended 100 ms later. If its screen is hidden by then, the browser says 0,
 * and the list would come back drawing only its first items, out of view.
 */
export function resumeScrolling(): void {
  requestAnimationFrame(() => {
    for (const element of Array.from(document.querySelectorAll('div')))
      if (element.scrollLeft !== 0 || element.scrollTop !== 0) element.dispatchEvent(new Event('scroll'));
  });
}
