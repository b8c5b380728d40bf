import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { Asset } from 'expo-asset';

const LATIN = [
  { family: 'Inter', weight: 400, file: Inter_400Regular },
  { family: 'Inter', weight: 700, file: Inter_700Bold },
];
const DEVANAGARI = [
  { family: 'Noto Sans Devanagari', weight: 400, file: NotoSansDevanagari_400Regular },
  { family: 'Noto Sans Devanagari', weight: 700, file: NotoSansDevanagari_700Bold },
];

/**
 * iOS prints no font that is not inline. A face that cannot be read, as in a browser that is offline,
 * is left out: a receipt in the system's font is better than none.
 */
export async function inlineFontCss(
  text: string,
  readDataUrl: (font: Asset) => Promise<string>,
): Promise<string> {
  const faces = /[\u0900-\u097F]/.test(text) ? [...LATIN, ...DEVANAGARI] : LATIN;
  const rules = faces.map(({ family, weight, file }) =>
    readDataUrl(Asset.fromModule(file)).then(
      (url) => `@font-face{font-family:'${family}';font-weight:${weight};src:url(${url})}`,
      () => '',
    ),
  );
  return (await Promise.all(rules)).join('');
}
