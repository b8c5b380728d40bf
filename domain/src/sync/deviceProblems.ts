import type { ProblemTexts } from '../core';

export const deviceProblems = {
  needsConnection: {
    en: 'This needs a connection. Try again when you are online.',
    hi: 'इसके लिए इंटरनेट चाहिए। ऑनलाइन होने पर फिर कोशिश करें।',
  },
  storageFailed: {
    en: 'This could not be saved on the phone. Free some space and try again.',
    hi: 'यह फ़ोन में सेव नहीं हो सका। कुछ जगह ख़ाली करके फिर कोशिश करें।',
  },
  paymentLost: {
    en: 'The server was restored from a backup that lacks receipt {{receiptNo}}. Send the payment again to record it under a new number.',
    hi: 'सर्वर पुराने बैकअप से लौटाया गया है, जिसमें रसीद {{receiptNo}} नहीं है। भुगतान फिर से भेजें, यह नए नंबर से दर्ज होगा।',
  },
} satisfies ProblemTexts;
