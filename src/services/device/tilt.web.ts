/** A browser's camera turns with its screen. */
export const watchTilt = (): (() => void) => () => {};
