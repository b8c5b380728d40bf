import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { files } from '../../../../../test/devices';
import { FakeApi, mountApp } from '../../../../../test/fake/mountApp';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('a fee taken offline with a double tap is one payment, whose PDF waits for its number', async () => {
  const api = new FakeApi('2026-04-15');
  api.student('2026-04-01', [api.batch()]);
  const app = await mountApp(api);
  await app.setOnline(false);

  await press('Fees', 'tab');
  await press('Collect from Ishaan Verma');
  const record = await screen.findByRole('button', { name: 'Record ₹2,000' });
  fireEvent.press(record);
  fireEvent.press(record);
  await press('Share PDF');

  await waitFor(() => expect(files.shared).toHaveLength(1));
  expect(files.pdf(files.shared[0].uri).html).toMatch(/Pending number[^]*Two Thousand Rupees Only/);
  await screen.findByRole('button', { name: 'Share PDF', busy: false }, { timeout: 10_000 });

  await app.setOnline(true);
  expect(await screen.findByText('R-2026-0001')).toBeOnTheScreen();
  expect(api.book.payments.size).toBe(1);
});
