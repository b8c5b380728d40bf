import { LIMITS } from './limits';
import { formatMoney } from './money';
import type { ProblemTexts } from './problem';

const atMost = (length: number) => ({
  en: `Use at most ${length} characters.`,
  hi: `ज़्यादा से ज़्यादा ${length} अक्षर लिखें।`,
});

export const coreProblems = {
  invalid: { en: 'This value is not valid.', hi: 'यह जानकारी सही नहीं है।' },
  required: { en: 'Fill this in.', hi: 'इसे भरना ज़रूरी है।' },
  nameTooLong: atMost(LIMITS.nameLength),
  lineTooLong: atMost(LIMITS.lineLength),
  bodyTooLong: atMost(LIMITS.bodyLength),
  sentTextTooLong: atMost(LIMITS.sentTextLength),
  brokenText: {
    en: 'This has a character that cannot be stored. Type it again.',
    hi: 'इसमें ऐसा अक्षर है जो सेव नहीं हो सकता। दोबारा लिखें।',
  },
  tooMany: { en: 'That is too many at once.', hi: 'एक बार में इतने नहीं हो सकते।' },
  phoneInvalid: {
    en: 'Enter a 10-digit Indian mobile number that starts with 6, 7, 8 or 9.',
    hi: '6, 7, 8 या 9 से शुरू होने वाला 10 अंकों का मोबाइल नंबर लिखें।',
  },
  emailInvalid: { en: 'Enter an address like name@example.com.', hi: 'name@example.com जैसा पता लिखें।' },
  dayInvalid: { en: 'Choose a date between 2000 and 2099.', hi: '2000 से 2099 के बीच की तारीख़ चुनें।' },
  monthInvalid: { en: 'Choose a month.', hi: 'महीना चुनें।' },
  timeInvalid: { en: 'Choose a time.', hi: 'समय चुनें।' },
  rangeBackwards: {
    en: 'The last day cannot be before the first.',
    hi: 'आख़िरी दिन पहले दिन से पहले नहीं हो सकता।',
  },
  rangeTooLong: { en: 'Choose at most five years at a time.', hi: 'एक बार में पाँच साल तक ही चुनें।' },
  amountInvalid: { en: 'Enter an amount in rupees, like 1500.', hi: 'रुपयों में रक़म लिखें, जैसे 1500।' },
  amountNotPositive: { en: 'Enter an amount above ₹0.', hi: '₹0 से ज़्यादा रक़म लिखें।' },
  amountNegative: { en: 'An amount cannot be negative.', hi: 'रक़म माइनस में नहीं हो सकती।' },
  thirdDecimal: { en: 'Use at most two decimal places.', hi: 'दशमलव के बाद दो अंक तक ही लिखें।' },
  amountTooLarge: {
    en: `Enter at most ${formatMoney(LIMITS.amount)}.`,
    hi: `${formatMoney(LIMITS.amount)} तक की रक़म लिखें।`,
  },
  notFound: {
    en: 'This no longer exists, or is not yours to see.',
    hi: 'यह अब मौजूद नहीं है, या आप इसे नहीं देख सकते।',
  },
  ownersOnly: { en: 'Only an owner can do this.', hi: 'यह काम सिर्फ़ मालिक कर सकते हैं।' },
  unknownCommand: {
    en: 'The server does not know this kind of change.',
    hi: 'सर्वर इस तरह के बदलाव को नहीं पहचानता।',
  },
} satisfies ProblemTexts;
