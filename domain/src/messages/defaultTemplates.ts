import type { Language } from '../core';
import type { TemplateId, Wording } from './rows';

const signed = (...lines: string[]) => [...lines, '– {institute}'].join('\n');

/** Alerts and posts also reach students, so only the others address a parent. The Hindi fits any gender. */
export const DEFAULT_TEMPLATES: Record<Language, Record<TemplateId, string>> = {
  en: {
    absent: signed('{student} was absent from {batch} on {date}. Please let us know if all is well.'),
    late: signed('{student} came late to {batch} on {date}.'),
    correction: signed(
      'Correction: {student} was {mark} for {batch} on {date}. Sorry for the earlier message.',
    ),
    reminder: signed(
      'Dear parent, a fee of {amount} is pending for {student}. Due date: {due}.',
      '{details}',
      'You can pay by UPI to {upi}',
    ),
    receipt: signed(
      'Thank you. We received {amount} for {student} on {date} ({mode}).',
      'Receipt: {receipt}',
      '{details}',
      'Balance: {balance}',
    ),
    notice: signed('Notice for {batch}', '{title}', '{body}', 'Date: {due}'),
    homework: signed('Homework for {batch}', '{title}', '{body}', 'Due on {due}'),
    result: signed('Result of {student} in {title} ({batch}, {date}): {marks}'),
  },
  hi: {
    absent: signed('{date} को {batch} की कक्षा में {student} की अनुपस्थिति दर्ज हुई है। कृपया कारण बताएँ।'),
    late: signed('{date} को {batch} की कक्षा में {student} को आने में देर हुई।'),
    correction: signed(
      'सुधार: {date} को {batch} की कक्षा में {student} की सही हाज़िरी “{mark}” है। पिछले संदेश के लिए खेद है।',
    ),
    reminder: signed(
      'नमस्ते, {student} की {amount} फ़ीस बाक़ी है। जमा करने की तारीख़: {due}।',
      '{details}',
      'आप इस UPI ID पर भुगतान कर सकते हैं: {upi}',
    ),
    receipt: signed(
      'धन्यवाद। {date} को {student} की {amount} फ़ीस मिली ({mode})।',
      'रसीद: {receipt}',
      '{details}',
      'बकाया: {balance}',
    ),
    notice: signed('{batch} के लिए सूचना', '{title}', '{body}', 'तारीख़: {due}'),
    homework: signed('{batch} का होमवर्क', '{title}', '{body}', '{due} तक पूरा करें।'),
    result: signed('{title} ({batch}, {date}) में {student} का परिणाम: {marks}'),
  },
};

const en = {
  and: 'and',
  students: 'students',
  present: 'present',
  absent: 'absent',
  late: 'late',
  cash: 'cash',
  upi: 'UPI',
  bank: 'bank transfer',
  cheque: 'cheque',
  opening: 'Opening balance',
  olderDues: 'Older dues',
  total: 'Total',
  pendingNumber: 'pending number',
};

/** The words that go into placeholders. */
export const MESSAGE_WORDS: Record<Language, typeof en> = {
  en,
  hi: {
    and: 'और',
    students: 'छात्र',
    present: 'उपस्थित',
    absent: 'अनुपस्थित',
    late: 'देर से',
    cash: 'नक़द',
    upi: 'UPI',
    bank: 'बैंक ट्रांसफ़र',
    cheque: 'चेक',
    opening: 'शुरुआती बकाया',
    olderDues: 'पिछला बकाया',
    total: 'कुल',
    pendingNumber: 'नंबर मिलना बाक़ी',
  },
};

export const EMAIL_SUBJECTS: Record<Language, Record<Wording, string>> = {
  en: {
    absent: 'Absent from class',
    correction: 'Attendance corrected',
    late: 'Late to class',
    receipt: 'Fee receipt',
    reminder: 'Fee reminder',
    notice: 'Notice',
    homework: 'Homework',
    result: 'Test result',
    custom: 'Message',
  },
  hi: {
    absent: 'कक्षा में अनुपस्थित',
    correction: 'हाज़िरी में सुधार',
    late: 'कक्षा में देरी',
    receipt: 'फ़ीस की रसीद',
    reminder: 'फ़ीस बाक़ी',
    notice: 'सूचना',
    homework: 'होमवर्क',
    result: 'टेस्ट का परिणाम',
    custom: 'संदेश',
  },
};
