import { isSecondTap } from './secondTap';

let lastCounted = {};

// A phone's touch has only page coordinates, which there are those of the window.
function pointOf(event) {
  const { pageX, pageY, clientX = pageX, clientY = pageY } = event?.nativeEvent ?? {};
  return { x: clientX, y: clientY };
}

function covers(view, { x, y }) {
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return x > left && x < right && y > top && y < bottom;
}

/**
 * Makes one control's `counts(event, repeats)`, which is false for the rest of a double tap. That would otherwise save
 * twice, take a choice back, or answer on whatever the first tap opened or moved under the finger.
 * A quick tap on a neighbour counts, and so does one on the same control if it `repeats`.
 */
export function createTapGuard() {
  const beforeMount = lastCounted;
  return function counts(event, repeats) {
    if (isSecondTap(event)) {
      const isSlip =
        lastCounted.guard === counts
          ? !repeats
          : lastCounted === beforeMount || covers(event.currentTarget, lastCounted);
      if (isSlip) return false;
    }
    lastCounted = { guard: counts, ...pointOf(event) };
    return true;
  };
}
