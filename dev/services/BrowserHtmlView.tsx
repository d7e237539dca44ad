import type { ReactNode } from 'react';
import type { HtmlViewProps } from '../../src/platform/types';

export function BrowserHtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactNode {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
