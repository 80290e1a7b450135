import { html } from '../../src/pdf/html';

it('escapes interpolated text', () => {
  expect(html`<p>${'<b>&"'}</p>`.text).toBe('<p>&lt;b&gt;&amp;&quot;</p>');
});

it('keeps the markup of nested templates', () => {
  expect(html`<p>${[html`<b>${0}</b>`, false, null]}</p>`.text).toBe('<p><b>0</b></p>');
});
