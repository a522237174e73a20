import { TouchableRipple } from 'react-native-paper';

export function Touchable({ children, ...props }) {
  return (
    <TouchableRipple borderless {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
