// The page's viewport setting makes the browser shrink it above the keyboard.
export { View as KeyboardFrame } from 'react-native';
