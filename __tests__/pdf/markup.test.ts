import { markup } from '../../src/pdf/markup';

it('escapes the characters that end a text or an attribute', () => {
  expect(markup`<a title="${`<b>&"'`}">`.toString()).toBe('<a title="&#60;b&#62;&#38;&#34;&#39;">');
});

it('does not escape nested markup again', () => {
  expect(markup`<g>${[markup`<text>${'&'}</text>`]}</g>`.toString()).toBe(
    '<g><text>&#38;</text></g>',
  );
});

it('omits false and null, and keeps zero', () => {
  expect(markup`${false}${null}${0}`.toString()).toBe('0');
});
