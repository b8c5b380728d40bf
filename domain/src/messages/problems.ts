import type { ProblemTexts } from '../core';

export const messageProblems = {
  placeholderUnknown: {
    en: '{{name}} is not a placeholder of this message. Choose one from the list.',
    hi: '{{name}} इस संदेश में नहीं चलेगा। सूची में से चुनें।',
  },
  placeholderNeeded: {
    en: 'This message needs {{name}}, once.',
    hi: 'इस संदेश में {{name}} एक बार होना ज़रूरी है।',
  },
  postNeedsBatch: { en: 'Choose at least one batch.', hi: 'कम से कम एक बैच चुनें।' },
  postDuePast: { en: 'Choose today or a later date.', hi: 'आज की या आगे की तारीख़ चुनें।' },
  noResultsYet: { en: 'Enter the marks before sending results.', hi: 'परिणाम भेजने से पहले अंक भरें।' },
  archivedGetsNoMessages: {
    en: 'An archived student gets no messages. Restore the student first.',
    hi: 'आर्काइव किए गए छात्र को संदेश नहीं जाते। पहले छात्र को वापस लाएँ।',
  },
} satisfies ProblemTexts;
