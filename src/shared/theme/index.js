export { CONTENT_WIDTH, TOUCH_TARGET, corners, growthCap, space, textWidth, typeScale } from './metrics';
export { tintOf } from './palettes';
export { LookContext, themedStyles, useColors, useDeviceLook, useLook } from './themes';
