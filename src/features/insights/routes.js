import ChartColumn from 'lucide-react-native/icons/chart-column';

export const routes = [{ name: 'Insights', path: 'insights', kind: 'tab', icon: ChartColumn }];
