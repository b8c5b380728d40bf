import { LIMITS } from '../core/limits';
import { formatMoney } from '../core/money';
import type { ProblemTexts } from '../core';

export const feeProblems = {
  overpayment: {
    en: 'That is more than the {{outstanding}} outstanding.',
    hi: 'यह बकाया {{outstanding}} से ज़्यादा है।',
  },
  paymentTooLarge: {
    en: `One payment can be at most ${formatMoney(LIMITS.payment)}.`,
    hi: `एक भुगतान ${formatMoney(LIMITS.payment)} तक का ही हो सकता है।`,
  },
  paymentInFuture: {
    en: 'A payment cannot be dated after today.',
    hi: 'भुगतान की तारीख़ आज के बाद की नहीं हो सकती।',
  },
  paymentVoided: { en: 'This payment is void.', hi: 'यह भुगतान रद्द हो चुका है।' },
  dueSettled: { en: 'Nothing is pending on this due.', hi: 'इस फ़ीस में कुछ बाक़ी नहीं है।' },
  concessionTooLarge: {
    en: 'Only {{remaining}} is pending on this due.',
    hi: 'इस फ़ीस में सिर्फ़ {{remaining}} बाक़ी है।',
  },
  payerRequired: { en: 'Choose a student or a batch.', hi: 'छात्र या बैच चुनें।' },
  batchEmpty: { en: 'This batch has no students yet.', hi: 'इस बैच में अभी कोई छात्र नहीं है।' },
  instalmentsInvalid: {
    en: `Choose 1 to ${LIMITS.instalments} instalments of at least ₹1 each.`,
    hi: `1 से ${LIMITS.instalments} किस्तें चुनें, हर एक कम से कम ₹1 की।`,
  },
  tooFarAhead: {
    en: `Choose at most ${LIMITS.monthsAhead} months ahead.`,
    hi: `ज़्यादा से ज़्यादा ${LIMITS.monthsAhead} महीने आगे तक चुनें।`,
  },
  alreadySkipped: { en: 'This month is already skipped.', hi: 'इस महीने की फ़ीस पहले से माफ़ है।' },
} satisfies ProblemTexts;
