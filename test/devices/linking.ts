/** The other apps on the phone, and the links that were handed to them. */
export const otherApps = {
  /** 'undeclared' is a build whose manifest does not ask about WhatsApp, where the probe rejects. */
  whatsApp: 'installed' as 'installed' | 'missing' | 'undeclared',
  hasSms: true,
  opened: [] as string[],
  reset() {
    Object.assign(otherApps, { whatsApp: 'installed', hasSms: true, opened: [] });
  },
};

export const linkingModule = {
  async canOpenURL(url: string) {
    // Any browser opens https. sms: and tel: are not declared, so probing them says no even where they work.
    if (!url.startsWith('whatsapp:')) return url.startsWith('https:');
    if (otherApps.whatsApp === 'undeclared') throw new Error('Add whatsapp to LSApplicationQueriesSchemes');
    return otherApps.whatsApp === 'installed';
  },

  async openURL(url: string) {
    const unhandled =
      (url.startsWith('whatsapp:') && otherApps.whatsApp === 'missing') ||
      (url.startsWith('sms:') && !otherApps.hasSms);
    if (unhandled || /[^!-~]/.test(url)) throw new Error(`Unable to open URL: ${url}`);
    otherApps.opened.push(url);
    return true;
  },
};
