import { html } from './html';

test('escapes an interpolated string', () => {
  expect(html`<p>${`<a href="x">'&`}</p>`.markup).toBe(
    '<p>&#60;a href=&#34;x&#34;&#62;&#39;&#38;</p>',
  );
});

test('does not escape a nested template again', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

test('escapes each string of a list and skips false and null', () => {
  expect(html`<p>${['<', false, [0, null]]}</p>`.markup).toBe('<p>&#60;0</p>');
});
