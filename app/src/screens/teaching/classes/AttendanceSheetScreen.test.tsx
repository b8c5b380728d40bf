import { regularSessionId } from '@takhti/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { storage } from '../../../../../test/devices';
import { seedClassroom, TODAY, TUTOR } from '../../../../../test/fake/classroom';
import { mountApp } from '../../../../../test/fake/mountApp';
import { haptics } from '../../../services/haptics';

const press = async (label) => fireEventAsync.press(await screen.findByLabelText(label));

async function openSheet() {
  const room = seedClassroom();
  const app = await mountApp(room.api, { as: TUTOR });
  await press('Mark attendance: Physics XI');
  await screen.findByLabelText('Meera Nair, Present');
  return { ...room, app, stored: () => room.api.book.sessions.get(regularSessionId(room.batchId, TODAY)) };
}

afterEach(() => jest.restoreAllMocks());

test('a tap is felt, and redraws its row and the counters alone', async () => {
  await openSheet();
  const felt = jest.spyOn(haptics, 'tap');
  const drawn = () =>
    [/^Ishaan Verma,/, /^Meera Nair,/, 'Back'].map((label) => screen.getByLabelText(label).props);
  const before = drawn();
  await press('Ishaan Verma, Present');

  expect(screen.getByLabelText('Ishaan Verma, Absent')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 absent')).toBeOnTheScreen();
  expect(felt).toHaveBeenCalledTimes(1);
  expect(drawn().map((props, index) => props !== before[index])).toEqual([true, false, false]);
});

test('a sheet marked offline outlives two restarts, one before Save and one after, and then syncs', async () => {
  const { app, stored, ishaan, meera } = await openSheet();
  await app.setOnline(false);
  await press('Ishaan Verma, Present');
  await app.restart();

  await press('Finish marking');
  await fireEventAsync(await screen.findByLabelText('Meera Nair, Present'), 'longPress');
  await press('Save attendance');
  await screen.findByText('Send messages');
  await app.restart();
  expect(await screen.findByText('1 unsynced item')).toBeOnTheScreen();
  expect(stored()).toBeUndefined();

  await app.setOnline(true);
  await waitFor(() => expect(stored()?.marks).toEqual({ [ishaan]: 'absent', [meera]: 'late' }));
});

test('a full phone says so and keeps the marks for another try', async () => {
  const { stored, ishaan } = await openSheet();
  await press('Ishaan Verma, Present');
  storage.full = true;
  await press('Save attendance');
  expect(await screen.findByText(/could not be saved on the phone/)).toBeOnTheScreen();
  expect(stored()).toBeUndefined();

  storage.full = false;
  await press('Save attendance');
  await waitFor(() => expect(stored()?.marks[ishaan]).toBe('absent'));
});
