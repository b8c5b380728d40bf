import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { seedClassroom, TODAY, TUTOR } from '../../../../../test/fake/classroom';
import { mountApp, press } from '../../../../../test/fake/mountApp';

// React Native's own mock lacks this method.
TextInput.prototype.setSelection = jest.fn();

async function openTest() {
  await press('Tests');
  await press(/Optics/);
  return screen.findByLabelText(/^Marks of Ishaan/);
}

it('takes marks from the number pad and the keys above it, and keeps them over a restart', async () => {
  const { api, batchId, ishaan, meera } = seedClassroom();
  const testId = api.do('test.create', { batchId, title: 'Optics', date: TODAY, maxMarks: 20 });
  const app = await mountApp(api, { as: TUTOR });
  fireEvent.changeText(await openTest(), '17.5');
  fireEvent(screen.getByLabelText(/^Marks of Meera/), 'focus');
  await press('Absent');

  await app.restart();
  expect(await openTest()).toHaveDisplayValue('17.5');
  await press('Save marks');
  await press('Not now');
  await waitFor(() => expect(api.book.tests.get(testId).scores).toEqual({ [ishaan]: 17.5, [meera]: null }));
});
