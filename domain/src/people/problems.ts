import { LIMITS } from '../core/limits';
import type { ProblemTexts } from '../core';

export const peopleProblems = {
  emailNeeded: { en: 'Add an email address, or choose WhatsApp.', hi: 'ईमेल पता लिखें, या WhatsApp चुनें।' },
  studentArchived: {
    en: '{{student}} is archived. Restore them first.',
    hi: '{{student}} आर्काइव में हैं। पहले इन्हें वापस लाएँ।',
  },
  studentRequired: { en: 'Choose at least one student.', hi: 'कम से कम एक छात्र चुनें।' },
  enrolmentOverlaps: {
    en: '{{student}} is already in {{batch}} on those days.',
    hi: '{{student}} उन दिनों पहले से {{batch}} में हैं।',
  },
  enrolmentEnded: { en: 'This enrolment has ended by that day.', hi: 'उस दिन तक यह दाख़िला ख़त्म हो चुका है।' },
  beforeEnrolment: { en: 'That is before they joined this batch.', hi: 'यह तारीख़ इस बैच में आने से पहले की है।' },
  sameBatch: { en: 'Choose a different batch.', hi: 'कोई दूसरा बैच चुनें।' },
  billedTooFarBack: {
    en: `Fees can be billed at most ${LIMITS.monthsBack} months back.`,
    hi: `फ़ीस ज़्यादा से ज़्यादा पिछले ${LIMITS.monthsBack} महीनों की लग सकती है।`,
  },
} satisfies ProblemTexts;
