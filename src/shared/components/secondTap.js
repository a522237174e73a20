const DOUBLE_TAP_MS = 350;
const SAME_PLACE = 24;

let first = { at: -Infinity };

/** Whether this press is the second half of a double tap. It has to be asked about every press. */
export function isSecondTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  const isSecond = timestamp - first.at < DOUBLE_TAP_MS && Math.hypot(pageX - first.x, pageY - first.y) < SAME_PLACE;
  if (!isSecond) first = { at: timestamp, x: pageX, y: pageY };
  return isSecond;
}
