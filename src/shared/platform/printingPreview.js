import { WebView } from 'react-native-webview';

/** Shows a page that is about to be printed. It runs no scripts and leaves nothing in the web view's cache. */
export function PrintingPreview({ html, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      // A page given as text has no origin to allow by name.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      cacheEnabled={false}
      dataDetectorTypes={['none']}
      nestedScrollEnabled
    />
  );
}
