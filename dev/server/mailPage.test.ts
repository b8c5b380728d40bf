import { expect, test } from 'vitest';
import { mailPage } from './mailPage';

test('markup in a mail stays text', () => {
  const page = mailPage([{ from: '<b>a', to: ['<b>b'], subject: '<b>c', text: '<b>d' }]);
  expect(page).not.toContain('<b>');
  expect(page.match(/&lt;b&gt;/g)).toHaveLength(4);
});
