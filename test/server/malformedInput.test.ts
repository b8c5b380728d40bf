import { COMMANDS, isProblemCode, LIMITS } from '@takhti/domain';
import { partition } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { TestServer } from '../support/testServer';
import { plant } from './access/planted';
import { envelope } from './access/row';
import { OURS, TODAY } from './access/story';
import { send, TABLE } from './access/table';

const SEED = Number(process.env.SEED ?? 1);

const api = await TestServer.start({ day: TODAY });
afterAll(() => api.stop());

const AWKWARD_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud83d',
  'x'.repeat(3000),
  '__proto__',
  "'; drop table students; --",
  '<b>{x}</b>',
];
const AWKWARD_DAYS = [
  '2026-02-30',
  '0000-01-01',
  '2000-01-01',
  '2099-12-31',
  '2026-13',
  '2099-12',
  '24:00',
  '00:00',
];
const AWKWARD_NUMBERS = [-1, 0, 0.001, 2 ** 31, 2 ** 53, 1e308, '1e9', 'NaN', '0.005', '10000000', '-0'];

const junk = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], { toString: null }),
  fc.constantFrom(...AWKWARD_TEXTS),
  fc.constantFrom(...AWKWARD_DAYS),
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.constantFrom(...Object.values(OURS.ids)),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** The value with one of its parts or keys, or all of it, replaced by junk. */
function spoilt(value) {
  if (value instanceof Uint8Array)
    return fc.oneof(
      fc.uint8Array(),
      fc.nat(value.length).map((end) => value.slice(0, end)),
      junk,
    );
  if (typeof value !== 'object' || value === null) return junk;
  const withPart = (key, part) =>
    Array.isArray(value) ? Object.assign([...value], { [key]: part }) : { ...value, [key]: part };
  const parts = Object.keys(value).map((key) => spoilt(value[key]).map((part) => withPart(key, part)));
  const oddKey = fc.constantFrom(...AWKWARD_TEXTS).map((key) => withPart(key, Object.values(value)[0]));
  return fc.oneof(junk, oddKey, ...parts, ...parts);
}

const samples = (value, numRuns) => fc.sample(spoilt(value), { seed: SEED, numRuns });
const asSent = (value) => JSON.parse(JSON.stringify({ value })).value;

it.each(TABLE.filter((row) => row.payload))(
  '$name refuses a malformed payload and survives an odd one',
  async (row) => {
    const { owner, book, read } = await plant(api, OURS);
    const push = async (payloads) =>
      (await owner.push(payloads.map((payload) => envelope(row.name, payload)))).verdicts;
    const [odd, malformed] = partition(
      samples(row.payload(OURS.ids), 24),
      (payload) => COMMANDS[row.name].payload.safeParse(asSent(payload)).success,
    );

    const refusals = await push(malformed);
    expect(refusals.map(({ ok }) => ok)).toEqual(malformed.map(() => false));
    expect(await read()).toEqual(book);

    const payloads = [...malformed, ...odd];
    const verdicts = [...refusals, ...(await push(odd))];
    expect(payloads.filter((_, index) => verdicts[index].problem?.code === 'commandFailed')).toEqual([]);
  },
);

const ROUTES_WITH_INPUT = TABLE.filter((row) => !row.payload && Object.keys(row.call(OURS.ids, '')).length);
const ONE_COMMAND = TABLE.find(({ name }) => name === 'payment.record');

it.each([...ROUTES_WITH_INPUT, ONE_COMMAND])(
  '$route answers junk with a reason, and changes nothing',
  async (row) => {
    let institute = await plant(api, OURS);
    const call = row.call(OURS.ids, institute.firstCursor);
    const asQuery = (query) =>
      typeof query === 'object' && !Array.isArray(query) ? Object.entries(query ?? {}) : [['of', query]];
    const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
    const calls = [
      ...samples(call.body, call.body ? 30 : 0).map((body) => ({ ...call, body })),
      ...samples(call.query, call.query ? 20 : 0).map((query) => ({
        ...call,
        query: asQuery(query).map(([name, value]) => [name, asText(value)]),
      })),
    ];

    for (const spoiltCall of calls) {
      const { status, refusal } = await send(institute.owner, row, spoiltCall);
      const sent = JSON.stringify(spoiltCall).slice(0, LIMITS.bodyLength);
      expect(status, sent).toBeLessThan(500);
      expect(refusal, sent).not.toBe('commandFailed');
      if (status >= 400) expect(isProblemCode(refusal), sent).toBe(true);
      // Junk in a part that may be left out is no reason to refuse a write.
      if (!refusal && !row.route.startsWith('GET')) institute = await plant(api, OURS);
      else expect(await institute.read(), sent).toEqual(institute.book);
    }
  },
);
