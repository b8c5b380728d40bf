import { range } from 'es-toolkit';
import { expect, test } from './support';

const TYPED = 'Q1 & Q2 on page #4 🎉\nBring {amount}, 100% + गणित';

test('homework for a batch of 35, written offline, takes one hand-over', async ({
  page,
  app,
  owner,
  sql,
}) => {
  const batchId = await owner.batch();
  await owner.students(
    range(35).map((number) => `Student ${number}`),
    [batchId],
  );
  await app.open(owner, `batches/${batchId}`);
  await page.getByRole('tab', { name: 'Work' }).click();
  await app.goOffline();

  await page.getByRole('button', { name: 'New homework' }).click();
  await page.getByLabel('Title').fill('Optics');
  await page.getByLabel('Details').fill(TYPED);
  await page.getByLabel('Due date').fill('2026-11-18');
  const text = `Homework for Physics XI\nOptics\n${TYPED}\nDue on Wednesday, 18 November\n– Sunrise Classes`;
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByText('35 phone numbers')).toBeVisible();
  await page.getByRole('button', { name: 'Post to 35 students' }).click();
  await page.getByRole('button', { name: 'Share to batch group' }).click();
  await page.getByRole('button', { name: 'Yes, clear them' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  expect(await app.link()).toMatchObject({ to: 'https://wa.me/', text });
  expect(app.opened).toHaveLength(1);
  await expect(page.getByText('Due Wed, 18 Nov')).toBeVisible();
  await app.goOnline();
  await expect
    .poll(() => sql('select status, count(*)::int from messages group by 1'))
    .toEqual([{ status: 'opened', count: 35 }]);
});

test('a notice needs a batch and its details, and keeps what was typed', async ({ page, app, owner }) => {
  await owner.students(['Diya'], [await owner.batch(), await owner.batch({ name: 'Maths IX' })]);
  await app.open(owner, 'compose');
  await page.getByLabel('Title').fill('Picnic');
  await page.getByRole('button', { name: 'Post' }).click();
  await expect(page.getByRole('alert')).toContainText(['Choose at least one batch.', 'Fill this in.']);

  for (const name of ['Physics XI', 'Maths IX']) await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('Details').fill(TYPED);
  await page.getByRole('button', { name: 'Post to 1 student' }).click();
  await page.getByRole('button', { name: 'Send next · 1 left' }).click();
  expect((await app.link()).text).toContain(`Picnic\n${TYPED}`);
});

test('a post keeps its messages until a share is confirmed, and can be edited and deleted', async ({
  page,
  app,
  owner,
  sql,
}) => {
  const batchId = await owner.batch();
  await owner.students(['Diya'], [batchId]);
  await owner.do('post.create', { type: 'notice', batchIds: [batchId], title: 'Picnic', body: 'On Friday.' });
  await app.open(await owner.tutor([batchId]), `batches/${batchId}`);
  await page.getByRole('tab', { name: 'Work' }).click();

  await page.getByRole('button', { name: 'Share to batch group' }).click();
  await page.getByRole('button', { name: 'No, keep them' }).click();
  await page.getByRole('button', { name: 'Edit Picnic' }).click();
  await page.getByLabel('Details').fill('On Saturday.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => sql('select posts.body, status from posts, messages'))
    .toEqual([{ body: 'On Saturday.', status: 'queued' }]);

  await page.getByRole('button', { name: 'Delete Picnic' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No homework or notices lately')).toBeVisible();
  await expect.poll(() => sql('select status from messages')).toEqual([{ status: 'withdrawn' }]);
});

test('earlier posts are fetched on request', async ({ page, app, owner, setClock }) => {
  const batchId = await owner.batch();
  await owner.do('post.create', { type: 'notice', batchIds: [batchId], title: 'Picnic', body: 'On Friday.' });
  await setClock('2027-01-15');
  await app.open(owner, `batches/${batchId}`);
  await page.getByRole('tab', { name: 'Work' }).click();
  await expect(page.getByText('No homework or notices lately')).toBeVisible();
  await page.getByRole('button', { name: 'Show earlier posts' }).click();
  await expect(page.getByText('Picnic')).toBeVisible();
});

test('a cancelled class offers a ready notice', async ({ page, app, owner }) => {
  const batchId = await owner.batch();
  await owner.students(['Diya'], [batchId]);
  await app.open(owner, `batches/${batchId}/schedule`);
  for (const name of [
    'Cancel class: Wed, 18 Nov',
    'Cancel and tell parents',
    'Post to 1 student',
    'Send next',
  ])
    await page.getByRole('button', { name }).click();
  expect((await app.link()).text).toMatch(/cancelled[^]*Wednesday, 18 November/);
});
