// Browsers have only a coarse buzz, which would be worse than no tick.
export const tick = () => {};
