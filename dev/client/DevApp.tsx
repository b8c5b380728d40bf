import { App } from '@takhti/app/src/App';
import { documents } from '@takhti/app/src/services/documents/documents';
import { WHATSAPP_PROBE } from '@takhti/app/src/services/handOver';
import { links } from '@takhti/app/src/services/links';
import type { Services } from '@takhti/app/src/services/types';
import { useEffect, useState } from 'react';
import { apiUrl, applyControls, currentControls, loadControls } from './controlsStore';
import { DevStrip } from './DevStrip';
import { createLocalNotifier } from './localNotifier';
import { QueueWatcher } from './QueueWatcher';
import { TestSignIn } from './TestSignIn';

const notifier = createLocalNotifier();

const services: Services = {
  apiUrl,
  now: () => Date.now() + currentControls().clockOffsetMs,
  SignIn: TestSignIn,
  // A test login leaves no session with any provider.
  forgetSignIn: async () => {},
  links: {
    // The switch alone decides, because Expo Go may not ask about WhatsApp.
    canOpenURL: async (url) =>
      url === WHATSAPP_PROBE ? currentControls().whatsAppInstalled : links.canOpenURL(url),
    openURL: links.openURL,
  },
  documents,
  notifier,
};

globalThis.applyDevControls = applyControls;

export function DevApp() {
  const [clockKnown, setClockKnown] = useState(false);
  useEffect(() => void loadControls().then(() => setClockKnown(true)), []);
  if (!clockKnown) return null;
  return (
    <App services={services}>
      <QueueWatcher notifier={notifier} />
      <DevStrip />
    </App>
  );
}
