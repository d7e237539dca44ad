import { act, render, screen } from '@testing-library/react-native';
import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getWebView = () => screen.getByLabelText('Relatório');

beforeEach(() => render(<HtmlView html="<p>Total</p>" accessibilityLabel="Relatório" />));

test('shows the HTML with scripts, caching and link detection off', () => {
  expect(getWebView().props).toMatchObject({
    source: { html: '<p>Total</p>' },
    javaScriptEnabled: false,
    cacheEnabled: false,
    allowsLinkPreview: false,
    dataDetectorTypes: ['none'],
  });
});

test('hands no URL to the browser', () => {
  expect(getWebView().props.originWhitelist).toEqual(['*']);
});

test.each([
  [true, 'about:blank'],
  [false, 'https://example.com/'],
  [false, 'file:///documents/attachments/1'],
])('answers %s to a request to load %s', (expected, url) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'mounts a new view after %s',
  async eventName => {
    const firstView = getWebView();

    await act(() => firstView.props[eventName]());

    expect(firstView).not.toBeOnTheScreen();
    expect(getWebView()).toBeOnTheScreen();
  },
);
