import { delay } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Documents, HtmlDocument } from '../types';
import { safeFileName } from './fileName';
import { inlineFontCss } from './fontCss';
import { PAGE_MARGIN_POINTS as MARGIN, withA4Page } from './page';

// In points. The default is US Letter.
const A4 = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

const OPENING_MS = 800;
// A second tap while Android's share sheet is opening, and Cancel in iOS's print dialog.
const HARMLESS_CODES = ['ERR_SHARING_IN_PROGRESS', 'ERR_PRINT_INCOMPLETE'];

/** On iOS a system sheet's promise may never settle, so wait only long enough to hear that it failed to open. */
async function opened(sheet: Promise<void>): Promise<void> {
  await Promise.race([sheet, delay(OPENING_MS)]).catch((error: { code?: string }) => {
    if (!HARMLESS_CODES.includes(error.code ?? '')) throw error;
  });
}

// In the cache, which the system trims: the copy to keep is the one that the user shares or saves.
const fileNamed = (name: string) => new File(Paths.cache, safeFileName(name));

async function storePdf(document: HtmlDocument): Promise<File> {
  const { uri } = await Print.printToFileAsync({
    html: withA4Page(document),
    ...A4[document.orientation ?? 'portrait'],
    // iOS takes its margins from here, Android from the @page rule.
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  const pdf = fileNamed(`${document.name}.pdf`);
  await new File(uri).move(pdf, { overwrite: true });
  return pdf;
}

export const documents: Documents = {
  async share(document) {
    const { uri } = await storePdf(document);
    await opened(
      shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: document.name }),
    );
  },

  async print(document) {
    const { uri } = await storePdf(document);
    await opened(
      Print.printAsync({ uri, orientation: Print.Orientation[document.orientation ?? 'portrait'] }),
    );
  },

  async shareFile({ name, mimeType, bytes }) {
    const file = fileNamed(name);
    file.create({ overwrite: true });
    file.write(bytes);
    await opened(shareAsync(file.uri, { mimeType, dialogTitle: name }));
  },

  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, read: () => file.bytes() };
  },

  fontCss: (text) =>
    inlineFontCss(text, async (font) => {
      const { localUri, uri } = await font.downloadAsync();
      return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
    }),
};
