import { html } from './html';

test("users' text stays text, in content and in attributes", () => {
  const name = `<i>"A" & 'B'</i>`;
  const escaped = '&lt;i&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/i&gt;';
  expect(html`<p title="${name}">${name}</p>`.markup).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('markup nests without being escaped twice, and only absent values vanish', () => {
  expect(html`${[html`<b>${'&'}</b>`, '<', 0, false, null, undefined]}`.markup).toBe('<b>&amp;</b>&lt;0');
});
