import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import { documents } from './src/services/documents/documents';
import { googleSignIn } from './src/services/google/googleSignIn';
import { links } from './src/services/links';
import type { Services } from './src/services/types';

// The web app is served by the server that it talks to.
const apiUrl = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address");

const services: Services = {
  apiUrl: apiUrl.replace(/\/+$/, ''),
  now: Date.now,
  links,
  documents,
  ...googleSignIn({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
};

registerRootComponent(() => createElement(App, { services }));
