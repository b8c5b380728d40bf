const { withAndroidManifest } = require('expo/config-plugins');

// By scheme, not by package, so that WhatsApp Business counts too.
const WHATSAPP_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'whatsapp' } }],
};

const isWhatsApp = (intent) => intent.data?.some((data) => data.$['android:scheme'] === 'whatsapp');

/** From Android 11, canOpenURL sees only the apps that the manifest asks about. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const queries = (android.modResults.manifest.queries ??= []);
    if (!queries.some((query) => query.intent?.some(isWhatsApp))) queries.push({ intent: [WHATSAPP_INTENT] });
    return android;
  });
