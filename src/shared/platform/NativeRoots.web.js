// The gesture and keyboard libraries would add Reanimated to the download, for work that browsers do themselves.
export { Fragment as NativeRoots } from 'react';
