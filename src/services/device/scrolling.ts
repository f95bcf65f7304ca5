/** Tells the lists of a screen that has come back where they are scrolled to. A phone's lists already know. */
export const resumeScrolling = (): void => undefined;
