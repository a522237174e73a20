export { MenuScanScreen as MenuScan } from './MenuScanScreen';
