import { COMMANDS, rowsOf, select, tutorRows } from '@takhti/domain';
import { isEqual, mapValues, omit, sortBy } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { TestServer } from '../../support/testServer';
import { plant } from './planted';
import { OURS, THEIRS, TODAY } from './story';
import { send, TABLE } from './table';

const api = await TestServer.start({ day: TODAY });
afterAll(() => api.stop());

/** Gives the same planted institute until a request has changed it. */
function reusable(story, options) {
  let planted;
  return {
    get: async () => (planted ??= await plant(api, story, options)),
    /** Makes a request as one of its staff, and reads what it holds afterwards. */
    async ask(who, row, call = (since) => row.call(OURS.ids, since)) {
      const institute = await this.get();
      const answer = await send(
        who === 'signedOut' ? api.signedOut() : institute[who],
        row,
        call(institute.firstCursor),
      );
      const book = await institute.read();
      const changed = !isEqual(book, institute.book);
      const aboutTheAccount = row.allowed === 'user';
      if (changed || aboutTheAccount) planted = undefined;
      return { ...answer, institute, book, changed };
    },
  };
}

const ours = reusable(OURS);
const oursWithoutFees = reusable(OURS, { fees: false });
const theirs = reusable(THEIRS);

/** How each caller is refused where a row allows only so much. */
const REFUSALS = {
  signedOut: { user: 'signedOut', member: 'signedOut', teacher: 'signedOut', owner: 'signedOut' },
  removed: { member: 'noInstitute', teacher: 'noInstitute', owner: 'noInstitute' },
  unassigned: { teacher: 'notFound', owner: 'ownersOnly' },
  assigned: { owner: 'ownersOnly' },
  owner: {},
};

const NEVER_SHOWN = {
  signedOut: /Sunrise|Moonlight/,
  removed: /Sunrise|Moonlight/,
  unassigned: /Physics|Moonlight/,
  assigned: /Maths|Moonlight/,
  owner: /Moonlight/,
};

function idsUsedBy(row) {
  const used = new Set();
  row.call(new Proxy(OURS.ids, { get: (ids, name) => (used.add(name), ids[name]) }), '');
  return [...used];
}

/** An answer without what is random: its cursor or token, and the ids that each planting gets. */
function comparable({ status, text, body, institute }, who) {
  if (Buffer.isBuffer(body)) return { status, text };
  const plain = text
    .replaceAll(institute.instituteId, 'institute')
    .replaceAll(institute[who].account.user.id, 'user');
  const { rows, ...rest } = omit(JSON.parse(plain), ['cursor', 'token']);
  const tables = rows && !Array.isArray(rows) ? mapValues(rows, (list) => sortBy(list, ['id'])) : rows;
  return { status, ...rest, rows: tables };
}

function routesOf({ stack }) {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : handle.stack
        ? routesOf(handle)
        : [],
  );
}

it('has a row for every route and every command', () => {
  const expected = [...routesOf(api.server.app.router), ...Object.keys(COMMANDS)];
  expect([...new Set(TABLE.map(({ name }) => name))].sort()).toEqual(expected.sort());
});

describe.each(TABLE)('$name, for $allowed', (row) => {
  it('serves those who are allowed, and refuses the rest with nothing changed or shown', async () => {
    for (const [who, refusals] of Object.entries(REFUSALS)) {
      const { refusal, status, text, changed } = await ours.ask(who, row);
      const expected = refusals[row.allowed];
      const isMember = !refusals.member;
      expect(text, who).not.toMatch(NEVER_SHOWN[who]);
      if (expected) {
        expect({ refusal, changed }, who).toEqual({
          refusal: row.quiet && isMember ? undefined : expected,
          changed: false,
        });
        if (!isMember) expect(status, who).toBe(who === 'signedOut' ? 401 : 403);
      } else {
        expect(refusal, who).toBe(isMember ? row.refusedAs : undefined);
        if (row.payload) expect(changed, who).toBe(!row.idle);
      }
    }
  });

  it("gives another institute's owner nothing of ours, and no hold on it", async () => {
    const institute = await ours.get();
    const { status, text, refusal } = await theirs.ask('owner', row, () =>
      row.call(OURS.ids, institute.firstCursor),
    );
    expect(status).toBeLessThan(500);
    expect(refusal).not.toBe('commandFailed');
    expect(text).not.toContain(OURS.name);
    expect(await institute.read()).toEqual(institute.book);
  });

  it.each(idsUsedBy(row))("takes another institute's %s for one that does not exist", async (name) => {
    const neighbour = await theirs.get();
    const foreignId = THEIRS.ids[name];
    const { text, refusal, book } = await ours.ask('owner', row, (since) =>
      row.call({ ...OURS.ids, [name]: foreignId }, since),
    );
    expect(['commandFailed', 'serverFault']).not.toContain(refusal);
    expect(text).not.toContain(THEIRS.name);
    expect(JSON.stringify(rowsOf(book))).not.toContain(foreignId);
    expect(await neighbour.read()).toEqual(neighbour.book);
  });

  const batchIds = row.allowed === 'owner' ? [] : idsUsedBy(row).filter((name) => name in OURS.maths);
  it.each(batchIds)('lets no tutor reach another batch by its %s', async (name) => {
    const call = (since) => row.call({ ...OURS.ids, [name]: OURS.maths[name] }, since);
    const { text, refusal, book, institute } = await ours.ask('assigned', row, call);
    const maths = (all) => select(all, tutorRows(OURS.memberId('unassigned')));
    expect(['commandFailed', 'serverFault']).not.toContain(refusal);
    expect(text).not.toContain('Maths');
    expect(maths(book)).toEqual(maths(institute.book));
  });

  it('answers a tutor the same with and without fees', async () => {
    const { query, body, ...rest } = row.call(OURS.ids, 'since');
    const withCursor = (part, since) => (part?.since ? { ...part, since } : part);
    const call = (since) => ({ ...rest, query: withCursor(query, since), body: withCursor(body, since) });
    const answers = await Promise.all([ours, oursWithoutFees].map((it) => it.ask('assigned', row, call)));
    const [withFees, withoutFees] = answers.map((answer) => comparable(answer, 'assigned'));
    expect(withFees).toEqual(withoutFees);
  });
});
