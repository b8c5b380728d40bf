import type { ProblemTexts } from '../core';

export const serverProblems = {
  signedOut: { en: 'Sign in again to carry on.', hi: 'आगे बढ़ने के लिए फिर से साइन इन करें।' },
  signInRejected: {
    en: 'Google did not confirm this sign-in. Try again.',
    hi: 'Google ने इस साइन इन की पुष्टि नहीं की। फिर कोशिश करें।',
  },
  signInUnavailable: {
    en: 'Google cannot be reached right now. Try again soon.',
    hi: 'अभी Google से संपर्क नहीं हो पा रहा। थोड़ी देर में कोशिश करें।',
  },
  noInstitute: { en: 'You are not a member of an institute.', hi: 'आप किसी संस्थान के सदस्य नहीं हैं।' },
  alreadyInInstitute: { en: 'You already belong to an institute.', hi: 'आप पहले से एक संस्थान में हैं।' },
  tooLarge: { en: 'This is too large to send.', hi: 'यह भेजने के लिए बहुत बड़ा है।' },
  tooDeep: { en: 'This request is nested too deeply.', hi: 'इस अनुरोध में बहुत ज़्यादा परतें हैं।' },
  unreadableRequest: { en: 'The server could not read this request.', hi: 'सर्वर इस अनुरोध को पढ़ नहीं सका।' },
  idTaken: {
    en: 'Another change already has this id. Enter it again.',
    hi: 'इस पहचान से दूसरा बदलाव पहले ही दर्ज है। इसे दोबारा दर्ज करें।',
  },
  commandFailed: {
    en: 'The server could not save this. Check it and enter it again.',
    hi: 'सर्वर इसे सेव नहीं कर सका। जाँचकर दोबारा दर्ज करें।',
  },
  tooFast: { en: 'Too many requests. Wait a minute.', hi: 'बहुत ज़्यादा अनुरोध हो गए। एक मिनट रुकें।' },
  serverFault: { en: 'The server had a problem. Try again.', hi: 'सर्वर में दिक़्क़त आई। फिर कोशिश करें।' },
} satisfies ProblemTexts;
