// The browser counts the clicks or taps that follow each other in one place.
export const isSecondTap = (event) => event.detail > 1;
