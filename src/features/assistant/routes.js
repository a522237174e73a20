import MessageCircle from 'lucide-react-native/icons/message-circle';

export const routes = [{ name: 'Assistant', path: 'assistant', kind: 'tab', icon: MessageCircle }];
