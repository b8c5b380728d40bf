import type { Links } from './types';

// expo-linking would take the app's own tab away to WhatsApp.
export const links: Links = {
  // A page cannot see which apps are installed.
  canOpenURL: async () => true,

  async openURL(url) {
    if (!/^https?:/.test(url)) {
      // sms: and tel: go to another app and leave the page as it is.
      window.open(url, '_self');
      return;
    }
    // With the noopener feature, a blocked tab could not be told from an opened one.
    const tab = window.open(url, '_blank');
    if (!tab) throw new Error('The browser blocked the new tab');
    tab.opener = null;
  },
};
