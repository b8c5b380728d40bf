import { expect, test, TODAY } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const confirm = (page, name) => button(page.getByRole('dialog'), name).click();
const signInButton = (page) => page.getByRole('button', { name: 'Sign in as the owner' });

test("the institute's details are checked, and need a connection", async ({ page, app, owner, sql }) => {
  await app.open(owner, 'settings');
  await button(page, /Institute details/).click();
  await page.getByLabel('Institute name').fill('Apex Academy');
  await page.getByLabel('Address').fill('4 Station Road');
  await page.getByLabel('Mobile number').fill('98765 43210');
  await page.getByLabel('UPI ID').fill('apex');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('Enter a UPI ID like name@bank.');

  await page.getByLabel('UPI ID').fill('apex@ybl');
  await app.goOffline();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection.');
  await app.goOnline();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(await sql('select name, address, phone, upi_id from institutes')).toEqual([
    { name: 'Apex Academy', address: '4 Station Road', phone: '+919876543210', upi_id: 'apex@ybl' },
  ]);
});

test('an invite is made once, shared and withdrawn', async ({ page, app, owner, signIn }) => {
  await app.open(owner, 'settings');
  await button(page, /^Tutors/).click();
  for (const email of ['Ravi.Kumar@gmail.com', 'ravikumar+2@gmail.com']) {
    await button(page, 'Invite by email').click();
    await page.getByLabel('Email address').fill(email);
    await button(page, 'Invite as a tutor').click();
  }
  await expect(page.getByRole('dialog')).toContainText('This person is already invited.');
  await expect(page.getByLabel('Email address')).toHaveValue('ravikumar+2@gmail.com');
  await confirm(page, 'Close');
  await button(page, 'Discard').click();

  await button(page, 'Share invite').click();
  expect((await app.link()).text).toMatch(/Sunrise Classes.*ravi\.kumar@gmail\.com/);
  await button(page, /ravi\.kumar@gmail\.com/).click();
  await button(page, 'Withdraw the invite').click();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('No tutors yet')).toBeVisible();
  expect((await signIn('ravi.kumar@gmail.com')).account.member).toBeNull();
});

test("a tutor's app follows their batches at the next sync, and closes on removal", async ({
  page,
  app,
  owner,
  signIn,
  newPhone,
  setClock,
}) => {
  await owner.students(['Tara'], [await owner.batch()]);
  await owner.students(['Zoya'], [await owner.batch({ name: 'Maths X' })]);
  await app.open(owner, 'settings/tutors');
  await button(page, 'Invite by email').click();
  await page.getByLabel('Email address').fill('ravi@example.com');
  await page.getByRole('checkbox', { name: 'Physics XI' }).click();
  await button(page, 'Invite as a tutor').click();
  await expect(page.getByRole('heading', { name: 'Pending invites' })).toBeVisible();

  const phone = await newPhone();
  await phone.open(await signIn('ravi@example.com'), 'students');
  const theirStudents = button(phone.page, /90000/);
  await expect(theirStudents).toHaveText([/Tara/]);

  await button(page, /ravi@example\.com/).click();
  await page.getByRole('checkbox', { name: 'Physics XI' }).click();
  await page.getByRole('checkbox', { name: 'Maths X' }).click();
  await button(page, 'Save batches').click();
  await expect(button(page, /ravi@example\.com.*Maths X/)).toBeVisible();
  await setClock(TODAY, '17:40');
  await expect(theirStudents).toHaveText([/Zoya/]);

  await button(page, /ravi@example\.com/).click();
  await button(page, 'Remove from the institute').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No tutors yet')).toBeVisible();
  await setClock(TODAY, '17:50');
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await expect(theirStudents).toHaveCount(0);
});

test('an owner can leave only once a second owner has joined', async ({ page, app, owner, signIn, sql }) => {
  await app.open(owner, 'settings');
  for (const way of [/^Leave institute/, /^Delete my account/]) {
    await button(page, way).click();
    await expect(page.getByRole('dialog')).toContainText('You are the only owner');
    await confirm(page, 'OK');
  }
  await button(page, /^Tutors/).click();
  await button(page, 'Invite by email').click();
  await page.getByLabel('Email address').fill('partner@example.com');
  await page.getByRole('radio', { name: 'Owner' }).click();
  await button(page, 'Invite as an owner').click();
  await expect(button(page, 'Share invite')).toBeVisible();
  await signIn('partner@example.com');
  await app.followControls();
  await expect(button(page, 'Share invite')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, /^Leave institute/).click();
  await confirm(page, 'Leave institute');
  await expect(button(page, 'Create institute')).toBeVisible();
  expect(await sql("select email, role from members where status = 'active'")).toEqual([
    { email: 'partner@example.com', role: 'owner' },
  ]);
});

test('a tutor has only their own settings, and deletes their account', async ({ page, app, owner, sql }) => {
  const batchId = await owner.batch();
  await owner.students(['Tara'], [batchId]);
  const tutor = await owner.tutor([batchId]);
  await tutor.sheet(batchId);
  await app.open(tutor, 'settings');
  await expect(page.getByRole('main')).toContainText('tutor@example.com');
  await expect(page.getByRole('main')).not.toContainText(
    /Institute details|Tutors|Reminders|Import|Export|Delete institute/,
  );
  await button(page, /^What Takhti collects/).click();
  await expect(page.getByRole('heading', { name: 'Identifiers linked to you' })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Delete my account/).click();
  await confirm(page, 'Delete my account');
  await expect(signInButton(page)).toBeVisible();
  expect(await sql('select email from users')).toEqual([{ email: owner.account.user.email }]);
  expect(await sql('select present from sessions')).toEqual([{ present: 1 }]);
});

test('theme and language apply at once and outlive the app', async ({ page, app, owner }) => {
  await app.open(owner, 'settings');
  await button(page, /^Theme/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();

  await page.reload();
  await expect(button(page, /थीम.*गहरी/)).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 15, 25)');
});

test('signing out warns of unsynced work, which goes at the next sign-in', async ({
  page,
  app,
  owner,
  sql,
}) => {
  await app.open(owner, 'student-form');
  await page.getByLabel("Student's name").fill('Tara');
  await page.getByLabel("Parent's phone").fill('9876543210');
  await app.goOffline();
  await button(page, 'Save').click();
  await button(page, 'Settings').first().click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 item has not synced');
  await confirm(page, 'Sign out anyway');
  await expect(signInButton(page)).toBeVisible();

  await app.goOnline();
  await signInButton(page).click();
  await expect.poll(() => sql('select name from students')).toEqual([{ name: 'Tara' }]);
});

test('an institute is deleted only with its name typed, after an offer to export', async ({
  page,
  app,
  owner,
  sql,
}) => {
  await owner.students(['Tara'], [await owner.batch()]);
  await app.open(owner, 'settings');
  await button(page, /^Delete institute/).click();
  await button(page, /^Export everything first/).click();
  await expect(page.getByRole('heading', { name: 'Export', level: 1 })).toBeVisible();
  await button(page, 'Back').click();

  await page.getByLabel('Type this name to confirm').fill('Sunrise');
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toContainText("Type the institute's name exactly as shown.");
  expect(await sql('select id from students')).toHaveLength(1);
  await page.getByLabel('Type this name to confirm').fill('Sunrise Classes');
  await button(page, 'Delete everything').click();
  await expect(signInButton(page)).toBeVisible();
  expect(await sql('select id from institutes union select id from students')).toEqual([]);
});
