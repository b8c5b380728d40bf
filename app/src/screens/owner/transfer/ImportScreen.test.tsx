import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { files } from '../../../../../test/devices';
import { seedClassroom } from '../../../../../test/fake/classroom';
import { mountApp } from '../../../../../test/fake/mountApp';

it("reads a workbook from the phone's picker, and knows who is already here", async () => {
  const content = readFileSync(require.resolve('../../../../../test/fixtures/rosters/clean.xlsx'));
  await mountApp(seedClassroom().api);
  files.toPick = { name: 'register.xlsx', content };
  for (const label of ['Import', 'Choose a file', 'Check the rows'])
    fireEvent.press(await screen.findByText(label));
  expect(await screen.findByText('4 students · 4 families · 2 batches')).toBeTruthy();
  expect(screen.getByText('क्षितिज जोशी')).toBeTruthy();
});
