import { Platform, Share } from 'react-native';
import { otherApps } from '../../../test/devices';
import { callPhone, openWhatsAppOrSms, shareText } from './handOver';
import { links } from './links';

const PHONE = '+919876543210';
const SMS = `sms:${PHONE}${Platform.OS === 'ios' ? '&' : '?'}body=`;

test('opens wa.me with the number and the text when WhatsApp is installed', async () => {
  expect(await openWhatsAppOrSms(links, PHONE, 'Fee due')).toBe('whatsapp');
  expect(otherApps.opened).toEqual(['https://wa.me/919876543210?text=Fee%20due']);
});

test.each(['missing', 'undeclared'])('falls back to SMS when WhatsApp is %s', async (state) => {
  otherApps.whatsApp = state;
  expect(await openWhatsAppOrSms(links, PHONE, 'Fee due')).toBe('sms');
  expect(otherApps.opened).toEqual([`${SMS}Fee%20due`]);
});

test('rejects on a tablet with neither, so that the message is not marked sent', async () => {
  Object.assign(otherApps, { whatsApp: 'missing', hasSms: false });
  await expect(openWhatsAppOrSms(links, PHONE, 'Fee due')).rejects.toThrow();
});

test('the text arrives whole, whatever it holds', async () => {
  const text = 'आरव: ₹1,500 & 100% #1?\n+ text=x 🙏';
  await openWhatsAppOrSms(links, PHONE, text);
  expect(decodeURIComponent(otherApps.opened[0].split(/[?&#]/)[1])).toBe(`text=${text}`);
});

test('half an emoji is dropped', async () => {
  await openWhatsAppOrSms(links, PHONE, 'Hi🙏'.slice(0, 3));
  expect(otherApps.opened).toEqual(['https://wa.me/919876543210?text=Hi']);
});

test('a call opens the dialler', async () => {
  await callPhone(links, PHONE);
  expect(otherApps.opened).toEqual(['tel:+919876543210']);
});

test('sharing a text reports whether the user went through with it', async () => {
  const share = jest.spyOn(Share, 'share');
  share
    .mockResolvedValueOnce({ action: Share.sharedAction })
    .mockResolvedValueOnce({ action: Share.dismissedAction });
  expect([await shareText(links, 'Homework'), await shareText(links, 'Homework')]).toEqual([true, false]);
  expect(share).toHaveBeenCalledWith({ message: 'Homework' });
});
