import MessageCircle from 'lucide-react-native/icons/message-circle';

export const routes = [
  {
    name: 'Assistant',
    path: 'assistant',
    kind: 'tab',
    icon: MessageCircle,
    load: () => import('./screens/AssistantScreen').then((m) => m.AssistantScreen),
  },
];
