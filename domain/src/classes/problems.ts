import type { ProblemTexts } from '../core';

export const classProblems = {
  weekdayRequired: { en: 'Choose at least one day.', hi: 'कम से कम एक दिन चुनें।' },
  endBeforeStart: {
    en: 'The end time must be after the start time.',
    hi: 'ख़त्म होने का समय शुरू होने के बाद का होना चाहिए।',
  },
  timetableInPast: {
    en: 'A new timetable can start today or later.',
    hi: 'नया टाइमटेबल आज या उसके बाद से ही लागू हो सकता है।',
  },
  batchArchived: {
    en: 'This batch is archived. Restore it first.',
    hi: 'यह बैच आर्काइव में है। पहले इसे वापस लाएँ।',
  },
  sheetInFuture: {
    en: 'Attendance cannot be saved before the day of the class.',
    hi: 'क्लास के दिन से पहले हाज़िरी सेव नहीं हो सकती।',
  },
  sheetLocked: {
    en: 'This sheet closed at 23:59 on the day of the class. Only an owner can change it now.',
    hi: 'यह हाज़िरी क्लास के दिन 23:59 पर बंद हो गई। अब इसे सिर्फ़ मालिक बदल सकते हैं।',
  },
  holidayTooLong: { en: 'A holiday can last at most a year.', hi: 'छुट्टी एक साल तक की ही हो सकती है।' },
  holidayUnconfirmed: {
    en: 'Confirm first. Marked classes that this would cancel: {{sessions}}.',
    hi: 'पहले पुष्टि करें। हाज़िरी लगी क्लासें जो रद्द होंगी: {{sessions}}।',
  },
} satisfies ProblemTexts;
