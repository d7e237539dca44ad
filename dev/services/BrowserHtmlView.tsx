import type { ReactNode } from 'react';
import type { HtmlViewProps } from '../../src/platform/types';
import { useTheme } from '../../src/theme/theme';

/** Scales its text with the system's text size, as a phone's web view does. */
export function BrowserHtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactNode {
  const { fontScale } = useTheme();
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={({ currentTarget }) =>
        currentTarget.contentDocument?.documentElement.style.setProperty(
          'font-size',
          `${fontScale * 100}%`,
        )
      }
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
