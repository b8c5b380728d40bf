import type { Language, Money } from '../core';

const words = (text: string) => text.split(/\s+/);

const ENGLISH_UNITS = words(`Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen
  Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen`);
const ENGLISH_TENS = words('Zero Ten Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety');

// Hindi has a word of its own for every number under a hundred.
const HINDI = words(`शून्य एक दो तीन चार पाँच छह सात आठ नौ
  दस ग्यारह बारह तेरह चौदह पंद्रह सोलह सत्रह अठारह उन्नीस
  बीस इक्कीस बाईस तेईस चौबीस पच्चीस छब्बीस सत्ताईस अट्ठाईस उनतीस
  तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस
  चालीस इकतालीस बयालीस तैंतालीस चौवालीस पैंतालीस छियालीस सैंतालीस अड़तालीस उनचास
  पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ
  साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सड़सठ अड़सठ उनहत्तर
  सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी
  अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी
  नब्बे इक्यानवे बानवे तिरानवे चौरानवे पचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे`);

const SCALES = [
  { size: 10_000_000, en: 'Crore', hi: 'करोड़' },
  { size: 100_000, en: 'Lakh', hi: 'लाख' },
  { size: 1000, en: 'Thousand', hi: 'हज़ार' },
  { size: 100, en: 'Hundred', hi: 'सौ' },
];

function spell(count: number, language: Language): string {
  const rest = (size: number) => (count % size ? ` ${spell(count % size, language)}` : '');
  const scale = SCALES.find(({ size }) => count >= size);
  if (scale)
    return `${spell(Math.floor(count / scale.size), language)} ${scale[language]}${rest(scale.size)}`;
  return (
    (language === 'hi' ? HINDI : ENGLISH_UNITS)[count] ?? `${ENGLISH_TENS[Math.floor(count / 10)]}${rest(10)}`
  );
}

const CURRENCY = {
  en: { rupees: ['Rupee', 'Rupees'], paise: ['Paisa', 'Paise'], and: 'and', only: 'Only' },
  hi: { rupees: ['रुपया', 'रुपये'], paise: ['पैसा', 'पैसे'], and: 'और', only: 'मात्र' },
};

/** As a receipt book has it: `One Lakh Four Thousand Seven Hundred Rupees Only`. */
export function amountInWords(amount: Money, language: Language): string {
  const [rupees = 0, paise = 0] = amount.split('.').map(Number);
  const names = CURRENCY[language];
  const counted = (count: number, [one, many]: string[]) =>
    `${spell(count, language)} ${count === 1 ? one : many}`;
  const parts = [
    ...(rupees || !paise ? [counted(rupees, names.rupees)] : []),
    ...(paise ? [counted(paise, names.paise)] : []),
  ];
  return `${parts.join(` ${names.and} `)} ${names.only}`;
}
