import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import type { Links } from './types';

export type HandOverRoute = 'whatsapp' | 'sms';

/** Any browser opens wa.me, so only WhatsApp's own scheme tells whether it is installed. */
export const WHATSAPP_PROBE = 'whatsapp://send';

// encodeURIComponent throws on half an emoji.
const encode = (text: string) => encodeURIComponent(text.replace(/[\uD800-\uDFFF]/gu, ''));

const whatsAppLink = (phone: string, text: string) =>
  `https://wa.me/${phone.replace('+', '')}?text=${encode(text)}`;

const isAppleDevice = () =>
  Platform.OS === 'ios' || (Platform.OS === 'web' && /iPhone|iPad|Macintosh/.test(navigator.userAgent));

/** Phones are in their stored form, `+91` and ten digits. Rejects when nothing could be opened. */
export async function openSms(links: Links, phone: string, text: string): Promise<void> {
  await links.openURL(`sms:${phone}${isAppleDevice() ? '&' : '?'}body=${encode(text)}`);
}

/** Opens WhatsApp with the text filled in, or else the SMS composer, and says which. */
export async function openWhatsAppOrSms(links: Links, phone: string, text: string): Promise<HandOverRoute> {
  try {
    if (await links.canOpenURL(WHATSAPP_PROBE)) {
      await links.openURL(whatsAppLink(phone, text));
      return 'whatsapp';
    }
  } catch {
    // A probe or a link that fails means the same as no WhatsApp.
  }
  await openSms(links, phone, text);
  return 'sms';
}

export async function callPhone(links: Links, phone: string): Promise<void> {
  await links.openURL(`tel:${phone}`);
}

/** Lets the user choose a chat or group for the text. False when they backed out, which only iOS reports. */
export async function shareText(links: Links, text: string): Promise<boolean> {
  if (Platform.OS === 'web') {
    await links.openURL(whatsAppLink('', text));
    return true;
  }
  const { action } = await Share.share({ message: text });
  return action === Share.sharedAction;
}

/** False when the browser refuses. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);
