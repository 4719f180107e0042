import { html } from './html';

test('escapes an interpolated string', () => {
  expect(html`${`<b>&"x'`}`.markup).toBe('&#60;b&#62;&#38;&#34;x&#39;');
});

test('does not escape nested markup a second time', () => {
  expect(html`<p>${html`<i>${'&'}</i>`}</p>`.markup).toBe('<p><i>&#38;</i></p>');
});

test('escapes the strings of an array', () => {
  expect(html`${['<', html`<i></i>`]}`.markup).toBe('&#60;<i></i>');
});

test('renders 0', () => {
  expect(html`${0}`.markup).toBe('0');
});

test.each([false, null, undefined])('renders nothing for %p', (value) => {
  expect(html`${value}`.markup).toBe('');
});
