import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { files } from '../../../../test/devices';
import { documents } from './documents';

const receipt = { name: 'Receipt R-2026-0042', html: '<html><head></head><body>₹500</body></html>' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

/** The share sheet stays open throughout, so this also shows that nothing waits for it to close. */
async function finish(sharing) {
  await Promise.all([sharing, jest.runAllTimersAsync()]);
  files.closeShareSheet?.();
}

test('shares an A4 PDF under its own name, and leaves no stray copy', async () => {
  await finish(documents.share(receipt));
  const uri = 'file:///cache/Receipt R-2026-0042.pdf';
  expect(files.shared).toEqual([{ uri, mimeType: 'application/pdf' }]);
  expect([...files.stored.keys()]).toEqual([uri]);
  expect(files.pdf(uri)).toMatchObject({
    width: 595,
    height: 842,
    html: expect.stringMatching(/@page.*₹500/),
  });
});

test('prints in landscape when asked', async () => {
  await finish(documents.print({ ...receipt, orientation: 'landscape' }));
  expect(files.pdf(files.printed[0])).toMatchObject({ width: 842, height: 595 });
});

test('sharing again replaces the earlier file', async () => {
  await finish(documents.share(receipt));
  await finish(documents.share({ ...receipt, html: 'void' }));
  expect(files.pdf(files.shared[1].uri).html).toBe('void');
});

test('a double tap is not an error', async () => {
  await finish(Promise.all([documents.share(receipt), documents.share(receipt)]));
  expect(files.shared).toHaveLength(Platform.OS === 'android' ? 1 : 2);
});

test.each([
  ['Report XI/A: 50% "off"', 'Report XI A 50 off.pdf'],
  ['../../notes', 'notes.pdf'],
  ['///', 'Takhti.pdf'],
  ['क'.repeat(200), `${'क'.repeat(60)}.pdf`],
])('the name %s is stored as one file', async (name, stored) => {
  await finish(documents.share({ ...receipt, name }));
  expect(files.shared[0].uri).toBe(`file:///cache/${stored}`);
});

test('shares a downloaded file byte for byte', async () => {
  const download = { name: 'Export.zip', mimeType: 'application/zip' };
  await finish(documents.shareFile({ ...download, bytes: new Uint8Array([1, 2, 3, 4]) }));
  await finish(documents.shareFile({ ...download, bytes: new Uint8Array([0, 255]) }));
  expect([...files.stored.get(files.shared[1].uri)]).toEqual([0, 255]);
});

test('picks a file, or nothing when the user backs out', async () => {
  expect(await documents.pickFile(['text/csv'])).toBeNull();
  files.toPick = { name: 'roster.csv', content: Buffer.from('a,b') };
  const picked = await documents.pickFile(['text/csv']);
  expect(picked).toMatchObject({ name: 'roster.csv', size: 3 });
  expect(Buffer.from(await picked.read()).toString()).toBe('a,b');
});

describe('fonts', () => {
  const uri = 'file:///cache/font.ttf';
  const families = (css) => [...css.matchAll(/font-family:'(.+?)'/g)].map(([, family]) => family);
  beforeEach(() =>
    jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri: uri }) }),
  );

  test('Devanagari is inlined only for a text that needs it', async () => {
    files.stored.set(uri, Buffer.from('font'));
    expect(await documents.fontCss('Aarav')).toContain('url(data:font/ttf;base64,Zm9udA==)');
    expect(families(await documents.fontCss('Aarav ₹500'))).toEqual(['Inter', 'Inter']);
    expect(families(await documents.fontCss('आरव'))).toContain('Noto Sans Devanagari');
  });

  test('a font that cannot be read does not stop the document', async () => {
    expect(await documents.fontCss('Aarav')).toBe('');
  });
});
