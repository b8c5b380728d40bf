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
} satisfies ProblemTexts;
