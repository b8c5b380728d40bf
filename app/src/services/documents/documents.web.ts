import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '../types';
import { safeFileName } from './fileName';
import { inlineFontCss } from './fontCss';
import { withA4Page } from './page';

const PRINT_FRAME_ID = 'print-frame';
// The browser reads the address only after it has asked where to save.
const DOWNLOAD_URL_LIFE_MS = 60_000;

function download(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFE_MS);
}

async function fetchDataUrl(url: string): Promise<string> {
  const response = await fetch(url, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  const content = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export const documents: Documents = {
  share: async (page) => download(`${page.name}.html`, new Blob([withA4Page(page)], { type: 'text/html' })),

  // expo-print would print the app's own page. The frame stays until the next print, because
  // phone browsers return from print() before they have drawn it.
  async print(page) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, title: page.name, inert: true, srcdoc: withA4Page(page) });
    // No scripts: the page holds users' text.
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },

  shareFile: async ({ name, mimeType, bytes }) => download(name, new Blob([bytes], { type: mimeType })),

  async pickFile(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  fontCss: (text) => inlineFontCss(text, (font) => fetchDataUrl(font.uri)),
};
