import type { ProblemTexts } from '../core';

export const assessmentProblems = {
  maxMarksInvalid: { en: 'Enter a whole number from 1 to 9999.', hi: '1 से 9999 तक की पूरी संख्या लिखें।' },
  scoreInvalid: { en: 'Enter marks as a number, like 17 or 17.5.', hi: 'अंक संख्या में लिखें, जैसे 17 या 17.5।' },
  scoreAboveMax: { en: 'Marks cannot be above {{max}}.', hi: 'अंक {{max}} से ज़्यादा नहीं हो सकते।' },
  maxBelowScore: {
    en: 'A student already has {{highest}}, so the maximum cannot be lower.',
    hi: 'एक छात्र के {{highest}} अंक हैं, इसलिए पूर्णांक इससे कम नहीं हो सकते।',
  },
} satisfies ProblemTexts;
