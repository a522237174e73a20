// From one lift of the finger to the next.
const DOUBLE_TAP_MS = 400;
const SAME_PLACE = 48;

let previous = { at: -Infinity };

/** Whether this press comes soon after the one before, and near it. It has to be asked about every press. */
export function isSecondTap(event) {
  const { pageX: x, pageY: y, timestamp: at } = event?.nativeEvent ?? {};
  const isSecond = at - previous.at < DOUBLE_TAP_MS && Math.hypot(x - previous.x, y - previous.y) < SAME_PLACE;
  previous = { at, x, y };
  return isSecond;
}
