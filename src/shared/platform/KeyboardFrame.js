import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Shrinks to the space above the keyboard, so that a footer stays in reach. */
export function KeyboardFrame(props) {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
