export { CONTENT_WIDTH, TOUCH_TARGET, corners, growthCap, space, textWidth, typeScale } from './metrics';
export { tintOf } from './palettes';
export { themedStyles, useColors, useLook } from './themes';
