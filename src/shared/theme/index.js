export { CONTENT_WIDTH, TOUCH_TARGET, corners, space, typeScale } from './metrics';
export { tintOf } from './palettes';
export { themedStyles, useColors, useLook } from './themes';
