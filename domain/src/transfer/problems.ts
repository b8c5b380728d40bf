import type { ProblemTexts } from '../core';

export const transferProblems = {
  fileTooLarge: {
    en: 'This file is over 5 MB. Copy just the student list into a new file and choose that.',
    hi: 'यह फ़ाइल 5 MB से बड़ी है। सिर्फ़ छात्रों की सूची नई फ़ाइल में कॉपी करके उसे चुनें।',
  },
  fileUnpacksTooLarge: {
    en: 'This workbook unpacks to far more than a student list. Copy just the list into a new file and choose that.',
    hi: 'खोलने पर यह वर्कबुक छात्रों की सूची से बहुत बड़ी निकलती है। सिर्फ़ सूची नई फ़ाइल में कॉपी करके उसे चुनें।',
  },
  tooManyRows: {
    en: 'This has more than 10,000 rows. Split it and import each part.',
    hi: 'इसमें 10,000 से ज़्यादा पंक्तियाँ हैं। इसे हिस्सों में बाँटकर इम्पोर्ट करें।',
  },
  oldExcelFile: {
    en: 'This is an old .xls file. Open it, choose Save As, pick .xlsx and choose the new file.',
    hi: 'यह पुरानी .xls फ़ाइल है। इसे खोलकर Save As में .xlsx चुनें, फिर नई फ़ाइल लें।',
  },
  lockedWorkbook: {
    en: 'This workbook is locked with a password. Save a copy without the password and choose that.',
    hi: 'इस वर्कबुक पर पासवर्ड लगा है। बिना पासवर्ड की कॉपी सेव करके उसे चुनें।',
  },
  fileIsPicture: {
    en: 'This is a photo or a PDF, which cannot be read. Choose an .xlsx or CSV file, or paste the rows.',
    hi: 'यह फ़ोटो या PDF है, जिसे पढ़ा नहीं जा सकता। .xlsx या CSV फ़ाइल चुनें, या पंक्तियाँ पेस्ट करें।',
  },
  fileUnreadable: {
    en: 'This is neither an .xlsx workbook nor UTF-8 text. Open it and save it as .xlsx or as "CSV UTF-8".',
    hi: 'यह न .xlsx वर्कबुक है, न UTF-8 टेक्स्ट। इसे खोलकर .xlsx या "CSV UTF-8" में सेव करें।',
  },
  quoteUnclosed: {
    en: 'Row {{row}} has a quotation mark (") that is not closed. Remove it and try again.',
    hi: 'पंक्ति {{row}} में एक उद्धरण चिह्न (") बंद नहीं हुआ। उसे हटाकर फिर कोशिश करें।',
  },
  fileEmpty: { en: 'There are no rows in this.', hi: 'इसमें कोई पंक्ति नहीं है।' },
  nameMissing: { en: 'The name is missing.', hi: 'नाम नहीं लिखा है।' },
  lettersLost: {
    en: 'Saving as CSV turned these letters into question marks. Import the .xlsx file instead.',
    hi: 'CSV में सेव करने से ये अक्षर प्रश्नचिह्न बन गए। इसकी जगह .xlsx फ़ाइल इम्पोर्ट करें।',
  },
  phoneMissing: { en: "The parent's phone is missing.", hi: 'अभिभावक का फ़ोन नहीं लिखा है।' },
  phoneNotMobile: { en: 'This is not an Indian mobile number.', hi: 'यह भारतीय मोबाइल नंबर नहीं है।' },
  phoneRounded: {
    en: 'The spreadsheet turned this phone into a rounded number. Type it again.',
    hi: 'स्प्रेडशीट ने इस फ़ोन नंबर को छोटा कर दिया है। इसे दोबारा लिखें।',
  },
  noSuchDate: {
    en: 'There is no such date. Write it like 25/04/2026.',
    hi: 'ऐसी कोई तारीख़ नहीं है। इसे 25/04/2026 की तरह लिखें।',
  },
  amountUnclear: {
    en: 'The amount is unclear, and money is never guessed. Write one number, like 1500.',
    hi: 'रक़म साफ़ नहीं है, और पैसों का अंदाज़ा नहीं लगाया जाता। एक ही संख्या लिखें, जैसे 1500।',
  },
  feeWithoutBatch: { en: 'A monthly fee needs a batch.', hi: 'मासिक फ़ीस के लिए बैच ज़रूरी है।' },
  paidMoreThanDue: {
    en: "This is more than this month's due of {{due}}.",
    hi: 'यह इस महीने की फ़ीस {{due}} से ज़्यादा है।',
  },
  rowConflicts: {
    en: 'Row {{row}} has the same student and batch with other amounts. Make them agree.',
    hi: 'पंक्ति {{row}} में यही छात्र और बैच दूसरी रक़म के साथ है। दोनों को एक जैसा करें।',
  },
  oldDuesRepeated: {
    en: 'Row {{row}} gives this student the same old dues. Put their whole balance on one row.',
    hi: 'पंक्ति {{row}} में इस छात्र का यही पुराना बकाया है। पूरा बकाया एक ही पंक्ति में लिखें।',
  },
  oldDuesForKnownStudent: {
    en: 'This student is already here, so old dues might count twice. Clear them, and add any from their fee plan.',
    hi: 'यह छात्र पहले से है, इसलिए पुराना बकाया दो बार जुड़ सकता है। इसे हटाएँ और ज़रूरत हो तो फ़ीस प्लान से जोड़ें।',
  },
} satisfies ProblemTexts;
