import { studentReportOf } from '@takhti/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { files } from '../../../../../test/devices';
import { seedClassroom, TODAY } from '../../../../../test/fake/classroom';
import { mountApp } from '../../../../../test/fake/mountApp';

it("prints a student's report on A4, stores it under their name and shares it, as often as asked", async () => {
  const { api, batchId, ishaan, sheet } = seedClassroom();
  api.do('sheet.save', sheet('late'));
  const testId = api.do('test.create', { batchId, title: 'Optics', date: TODAY, maxMarks: 20 });
  api.do('scores.save', { testId, scores: { [ishaan]: 18 } });
  const answer = api.answer.bind(api);
  api.answer = (request) =>
    request.path === '/reports/student'
      ? { status: 200, body: studentReportOf(api.book, request.query) }
      : answer(request);

  await mountApp(api);
  fireEvent.press(await screen.findByText('Reports'));
  fireEvent.press(await screen.findByText('Choose a student'));
  fireEvent.press(await screen.findByText('Ishaan Verma'));
  await screen.findByText('18/20');

  for (const times of [1, 2]) {
    fireEvent.press(await screen.findByRole('button', { name: 'Download/Share', busy: false }));
    await waitFor(() => expect(files.shared).toHaveLength(times));
    await act(async () => files.closeShareSheet?.());
  }
  const { uri, mimeType } = files.shared[1];
  expect(decodeURIComponent(uri)).toMatch(/\/Ishaan Verma 1 Apr 2026 – 15 Apr 2026\.pdf$/);
  expect(mimeType).toBe('application/pdf');
  expect(files.pdf(uri)).toMatchObject({ width: 595, height: 842, html: expect.stringContaining('18/20') });
});
