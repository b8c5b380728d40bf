// File systems allow 255 bytes, and a character takes up to four.
const MAX_CHARACTERS = 60;

/** Makes a name that holds users' text safe as one path segment, and keeps its extension. */
export function safeFileName(name: string): string {
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[\0- \\/:*?"<>|%#[\]{}^`\uD800-\uDFFF]+/gu, ' ')
    .replace(/^[. ]+/, '');
  return ([...stem].slice(0, MAX_CHARACTERS).join('').trim() || 'Takhti') + extension;
}
