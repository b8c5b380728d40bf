import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInProps } from '../types';
import type { GoogleClientIds, IdentityProvider } from './types';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';
const MAX_BUTTON_WIDTH = 400;

/** The part of Google Identity Services that the app uses. */
type IdentityServices = {
  initialize(options: { client_id: string; callback(response: { credential: string }): void }): void;
  renderButton(
    parent: HTMLElement,
    options: { size: 'large'; shape: 'pill'; width: number; locale: string },
  ): void;
  disableAutoSelect(): void;
};

declare global {
  interface Window {
    google?: { accounts?: { id: IdentityServices } };
  }
}

/** Undefined when Google cannot be reached. */
async function loadIdentityServices(): Promise<IdentityServices | undefined> {
  if (!window.google?.accounts) {
    await new Promise((resolve) => {
      const script = document.createElement('script');
      document.head.append(Object.assign(script, { src: SCRIPT_URL, onload: resolve, onerror: resolve }));
    });
  }
  return window.google?.accounts?.id;
}

export function googleSignIn({ webClientId }: GoogleClientIds): IdentityProvider {
  function SignIn({ busy, onToken, onError }: SignInProps) {
    const holder = useRef<HTMLDivElement>(null);
    const locale = useTranslation().i18n.language;
    const handBack = useEffectEvent(onToken);
    const fail = useEffectEvent(onError);

    useEffect(() => {
      async function drawButton() {
        if (!webClientId) return fail('notConfigured');
        const google = await loadIdentityServices();
        if (!holder.current) return;
        if (!google) return fail('unavailable');
        google.initialize({ client_id: webClientId, callback: ({ credential }) => handBack(credential) });
        const width = Math.min(holder.current.clientWidth, MAX_BUTTON_WIDTH);
        google.renderButton(holder.current, { size: 'large', shape: 'pill', width, locale });
      }

      void drawButton();
      window.addEventListener('online', drawButton);
      return () => window.removeEventListener('online', drawButton);
    }, [locale]);

    return <div ref={holder} inert={busy} style={holderStyle} />;
  }

  return { SignIn, forgetSignIn: async () => window.google?.accounts?.id.disableAutoSelect() };
}

const holderStyle = { display: 'flex', justifyContent: 'center', width: '100%', minHeight: 44 };
