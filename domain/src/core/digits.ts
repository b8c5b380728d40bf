// Each Indic block from Devanagari to Malayalam keeps its digits at offsets 0x66 to 0x6F.
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

export const toAsciiDigits = (text: string): string =>
  text.replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) % 0x80) - 0x66));
