import { outstandingOf, rosterOn } from '@takhti/domain';
import { expect, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const marksOf = (page, name) => page.getByRole('textbox', { name: `Marks of ${name}`, exact: true });
const storedScores = async (owner) => [...(await owner.freshBook()).tests.values()][0]?.scores;

test('a batch is promoted without its leavers, and arrears follow each student', async ({
  page,
  app,
  owner,
  setClock,
}) => {
  const batchId = await owner.batch();
  const [tara, dev] = await owner.students(['Tara', 'Dev'], [batchId]);
  await setClock('2026-12-01');
  await app.open(owner, 'batches');
  await button(page, /Physics XI/).click();
  await button(page, /^Promote/).click();
  await page.getByRole('checkbox', { name: 'Dev' }).click();
  await button(page, 'Continue with 1 student').click();
  await button(page, 'Promote 1 student').click();
  await expect(page.getByRole('alert')).toContainText('Fill this in.');
  await page.getByLabel('Batch name').fill('Physics XII');
  await page.getByLabel('Monthly fee').fill('2400');
  await button(page, 'Promote 1 student').click();
  await expect(page.getByRole('dialog')).toContainText('On 1 Dec 2026, 1 will move up and 1 will leave.');
  await button(page, 'Promote').click();

  await expect(page.getByRole('heading', { name: 'Physics XII' })).toBeVisible();
  await expect(button(page, /Tara|Dev/)).toHaveText([/Tara/]);
  const book = await owner.freshBook();
  const running = [...book.batches.values()].filter(({ archived }) => !archived);
  expect(running).toMatchObject([{ name: 'Physics XII' }]);
  expect(rosterOn(book, running[0].id, '2026-12-01')).toMatchObject([{ name: 'Tara' }]);
  expect([outstandingOf(book, tara), outstandingOf(book, dev)]).toEqual(['3400.00', '1000.00']);
});

test('a tutor runs a test offline with digits, Next and Absent, then sends the results', async ({
  page,
  app,
  owner,
  sql,
}) => {
  const batchId = await owner.batch();
  const [asha, dev, kabir, tara] = await owner.students(['Asha', 'Dev', 'Kabir', 'Tara', 'Zoya'], [batchId]);
  await app.open(await owner.tutor([batchId]), 'tests');
  await button(page, 'New test').click();
  await app.goOffline();
  await page.getByLabel('Title').fill('Optics');
  await page.getByLabel('Maximum marks').fill('20');
  await button(page, 'Create and enter marks').click();

  await expect(marksOf(page, 'Asha')).toBeFocused();
  await page.keyboard.type('17.5');
  await button(page, 'Next').click();
  await button(page, 'Absent').click();
  await page.keyboard.type('0\na\n');
  await expect(marksOf(page, 'Zoya')).toBeFocused();
  await expect(page.getByText('4 of 5 entered')).toBeVisible();
  await button(page, 'Save marks').click();
  await button(page.getByRole('dialog'), 'Send results').click();
  await expect(page.getByRole('main')).toContainText(/Asha.*17\.5/);

  await app.goOnline();
  await expect
    .poll(() => storedScores(owner))
    .toEqual({ [asha]: 17.5, [dev]: null, [kabir]: 0, [tara]: null });
  await expect.poll(() => sql("select id from messages where wording = 'result'")).toHaveLength(4);
});

test("every mark of a large batch lands on its own student's row", async ({ page, app, owner }) => {
  const batchId = await owner.batch();
  const numbers = Array.from({ length: 25 }, (_, index) => index + 1);
  const ids = await owner.students(
    numbers.map((number) => `Student ${number}`),
    [batchId],
  );
  await app.open(owner, `tests/${await owner.test(batchId, {}, { maxMarks: 50 })}`);
  for (const number of numbers) {
    await expect(marksOf(page, `Student ${number}`)).toBeFocused();
    await page.keyboard.type(`${number}\n`);
  }
  await button(page, 'Save marks').click();
  await expect
    .poll(() => storedScores(owner))
    .toEqual(Object.fromEntries(ids.map((id, index) => [id, index + 1])));
});

test('a mark above the maximum is shown on its field, and the draft outlives the app', async ({
  page,
  app,
  owner,
}) => {
  const batchId = await owner.batch();
  const [dev, tara] = await owner.students(['Dev', 'Tara'], [batchId]);
  await app.open(owner, `tests/${await owner.test(batchId, {})}`);
  await marksOf(page, 'Dev').fill('25');
  await marksOf(page, 'Tara').fill('18.25');
  await button(page, 'Save marks').click();
  await expect(page.getByRole('alert')).toContainText('Marks cannot be above 20.');
  await expect(marksOf(page, 'Dev')).toBeFocused();

  await page.waitForFunction(() => Object.values(localStorage).join().includes('18.25'));
  await page.reload();
  await expect(marksOf(page, 'Tara')).toHaveValue('18.25');
  expect(await storedScores(owner)).toEqual({});
  await marksOf(page, 'Dev').click();
  await page.keyboard.type('15');
  await button(page, 'Save marks').click();
  await button(page, 'Not now').click();
  await expect.poll(() => storedScores(owner)).toEqual({ [dev]: 15, [tara]: 18.25 });
});

test('an older test is fetched on request, then corrected and deleted', async ({ page, app, owner, sql }) => {
  const batchId = await owner.batch();
  const [tara] = await owner.students(['Tara'], [batchId]);
  await owner.test(batchId, { [tara]: 18 }, { title: 'Optics', date: '2026-09-01' });
  await app.open(owner, 'tests');
  await expect(page.getByText('No tests in this period')).toBeVisible();
  await button(page, 'Show older tests').click();
  await button(page, /Optics.*Average 18\/20/).click();

  await marksOf(page, 'Tara').fill('3');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, /Optics/).click();
  await expect(marksOf(page, 'Tara')).toHaveValue('18');

  await button(page, 'Edit test').click();
  await page.getByLabel('Maximum marks').fill('15');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('A student already has 18');
  await page.getByLabel('Maximum marks').fill('25');
  await button(page, 'Save changes').click();
  await expect.poll(() => sql('select max_marks from tests')).toEqual([{ max_marks: 25 }]);

  await button(page, 'Edit test').click();
  await button(page, 'Delete test').click();
  await button(page.getByRole('dialog'), 'Delete test').click();
  await expect(page.getByText('No tests in this period')).toBeVisible();
  expect(await sql('select id from tests')).toEqual([]);
});
