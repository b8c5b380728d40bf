import { expect, test, TODAY } from './support';
import { button, physics, shown, storedSessions } from './support/classes';
import { field, storedPayments } from './support/fees';

const API = /\/(sync|payments)\b/;

async function markAbsent(page, name) {
  await button(page, `${name}, Present`).click();
  await button(page, 'Save attendance').click();
  await expect(shown(page, '1 unsynced item')).toBeVisible();
}

/** Leaves `user` offline, with Meera's absence waiting in the outbox. */
async function saveOffline(app, user, batchId) {
  await app.open(user, `attendance/${batchId}/${TODAY}`);
  await expect(button(app.page, 'Save attendance')).toBeVisible();
  await app.goOffline();
  await markAbsent(app.page, 'Meera Nair');
}

test('the app reopens offline, with its unsynced work in place', async ({ page, app, owner }) => {
  const { batchId, meera } = await physics(owner);
  await saveOffline(app, owner, batchId);
  await app.goto(`attendance/${batchId}/${TODAY}`);
  await expect(button(page, 'Meera Nair, Absent')).toBeVisible();
  await expect(shown(page, '1 unsynced item')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection');

  await app.goOnline();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ marks: { [meera]: 'absent' } }]);
});

test('a Wi-Fi login page counts as being offline', async ({ page, app, owner }) => {
  const { batchId } = await physics(owner);
  await app.open(owner, `attendance/${batchId}/${TODAY}`);
  await page.route(API, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Free Wi-Fi</h1>' }));
  await markAbsent(page, 'Meera Nair');
  await expect(shown(page, 'Offline. Safe on this device.')).toBeVisible();

  await page.unroute(API);
  await expect(shown(page, /unsynced/)).toHaveCount(0);
  expect(await storedSessions(owner)).toHaveLength(1);
});

test('a 401 signs out, and the work goes when its user is back', async ({ page, app, owner, sql }) => {
  const { batchId } = await physics(owner);
  await saveOffline(app, owner, batchId);
  await sql('delete from session_tokens');
  await app.goOnline();
  await expect(shown(page, 'You were signed out')).toBeVisible();
  await button(page, 'Sign in as the owner').click();
  await expect.poll(() => sql('select absent from sessions')).toEqual([{ absent: 1 }]);
});

test('a phone stores no receipt after its institute is deleted elsewhere', async ({ page, app, owner }) => {
  const { meera } = await physics(owner);
  await owner.payment(meera, 500);
  const dumpStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.open(owner);
  await expect.poll(dumpStorage).toContain('R-2026-0001');

  await owner.ok('DELETE', '/institute', { name: 'Sunrise Classes' });
  await page.reload();

  await expect(shown(page, 'You were signed out')).toBeVisible();
  await expect.poll(dumpStorage).not.toContain('R-2026-0001');
});

test('a refused sheet waits under Needs attention until it is sent again or dismissed', async ({
  page,
  app,
  owner,
}) => {
  const { batchId } = await physics(owner);
  const tutor = await owner.tutor([batchId]);
  const assign = (batchIds) => owner.do('member.assign', { memberId: tutor.member.id, batchIds });
  await saveOffline(app, tutor, batchId);
  await app.goto(`attendance/${batchId}/${TODAY}`);
  await markAbsent(page, 'Tara Rao');
  await assign([]);
  await app.goOnline();
  await expect(page.getByRole('alert')).toContainText('Not recorded: Attendance · Physics XI · 16 Nov 2026');

  await app.goto();
  await expect(shown(page, '2 items need attention')).toBeVisible();
  await button(page, 'Review').click();
  await expect(shown(page, 'Meera Nair: Absent')).toBeVisible();
  await expect(shown(page, 'This no longer exists, or is not yours to see.')).toHaveCount(2);
  await button(page, 'Dismiss').last().click();
  await button(page.getByRole('dialog'), 'Dismiss').click();
  await expect(shown(page, 'Tara Rao: Absent')).toHaveCount(0);

  await assign([batchId]);
  await button(page, 'Send again').click();
  await expect(shown(page, 'Nothing needs attention')).toBeVisible();
  await expect.poll(() => storedSessions(owner)).toMatchObject([{ absent: 1, present: 2 }]);
});

test('a removed tutor is shown their unsynced work once', async ({ page, app, owner }) => {
  const { batchId } = await physics(owner);
  const tutor = await owner.tutor([batchId]);
  await saveOffline(app, tutor, batchId);
  await owner.do('member.remove', { memberId: tutor.member.id });
  await app.goOnline();

  await expect(shown(page, 'Meera Nair: Absent')).toBeVisible();
  await button(page, 'Erase these and continue').click();
  await expect(button(page, 'Create institute')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Meera|Physics/);
});

test('two tabs share one outbox and one sign-in', async ({ page, app, owner, context }) => {
  const { kabir, meera } = await physics(owner);
  await app.open(owner, `students/${kabir}/pay`);
  const second = await context.newPage();
  await second.goto(`/app/students/${meera}/pay`);
  await field(page, 'Amount').fill('100');
  await field(second, 'Amount').fill('200');
  await app.goOffline();
  for (const tab of [page, second]) await button(tab, /^Record ₹/).click();
  for (const tab of [page, second]) await expect(shown(tab, '2 unsynced items')).toBeVisible();

  await app.goOnline();
  for (const tab of [page, second]) await expect(shown(tab, /unsynced/)).toHaveCount(0);
  expect((await storedPayments(owner)).map(({ amount }) => amount).sort()).toEqual(['100.00', '200.00']);

  await app.goto('settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(second, 'Sign in as the owner')).toBeVisible();
});
