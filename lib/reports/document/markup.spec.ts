import { markup } from './markup';

describe('markup', () => {
  it('escapes an interpolated string', () => {
    expect(markup`<p>${`<b a="1">&'`}</p>`.source).toBe(
      '<p>&#60;b a=&#34;1&#34;&#62;&#38;&#39;</p>',
    );
  });

  it('inserts nested markup without escaping it again', () => {
    expect(markup`<p>${[markup`<i>${'&'}</i>`]}</p>`.source).toBe('<p><i>&#38;</i></p>');
  });
});
