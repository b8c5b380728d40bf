import type { ProblemTexts } from '../core';

export const instituteProblems = {
  instituteNameShort: { en: 'Enter a name of 2 to 80 characters.', hi: '2 से 80 अक्षरों का नाम लिखें।' },
  instituteNameMismatch: {
    en: "Type the institute's name exactly as shown.",
    hi: 'संस्थान का नाम ठीक वैसा ही लिखें जैसा दिख रहा है।',
  },
  hourInvalid: { en: 'Choose an hour of the day.', hi: 'दिन का कोई घंटा चुनें।' },
  reminderDaysInvalid: { en: 'Choose up to 10 days, each from 0 to 60.', hi: '0 से 60 के बीच, 10 दिन तक चुनें।' },
  upiInvalid: { en: 'Enter a UPI ID like name@bank.', hi: 'name@bank जैसी UPI ID लिखें।' },
  alreadyInvited: { en: 'This person is already invited.', hi: 'इन्हें पहले ही बुलाया जा चुका है।' },
  alreadyMember: { en: 'This person is already a member.', hi: 'ये पहले से सदस्य हैं।' },
  lastOwner: {
    en: 'An institute needs an owner. Add another owner or delete the institute first.',
    hi: 'संस्थान का एक मालिक होना ज़रूरी है। पहले दूसरा मालिक जोड़ें या संस्थान मिटाएँ।',
  },
} satisfies ProblemTexts;
