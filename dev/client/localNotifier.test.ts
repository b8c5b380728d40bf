import { expect, test, vi } from 'vitest';
import { createLocalNotifier } from './localNotifier';

test('tells a registered listener of a queue that grew, and of nothing else', async () => {
  const notifier = createLocalNotifier();
  const handler = vi.fn();
  const stop = notifier.onMessage(handler);
  notifier.synced(0, 1);
  await notifier.register();
  notifier.synced(1, 1);
  notifier.synced(1, 4);
  notifier.synced(4, 2);
  stop();
  notifier.synced(2, 9);
  expect(handler.mock.calls).toEqual([[{ title: '3 new messages to send', body: '4 waiting in the queue' }]]);
});
