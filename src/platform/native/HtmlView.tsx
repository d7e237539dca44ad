import { useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../types';

export function HtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactNode {
  // The system can end the web process in the background, which leaves the view blank.
  const [mountCount, setMountCount] = useState(0);
  const resetView = (): void => setMountCount(count => count + 1);

  return (
    <WebView
      key={mountCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      // The library opens any URL outside this list in the browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      cacheEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      onContentProcessDidTerminate={resetView}
      onRenderProcessGone={resetView}
    />
  );
}
