/** What the dev tools can change. The dev server holds it, and every open copy of the app follows. */
export type Controls = {
  /** How far the clock of both app and server is from the real time. */
  clockOffsetMs: number;
  whatsAppInstalled: boolean;
  /** The strip under the app that leads to the dev tools. */
  showStrip: boolean;
};

export const DEFAULT_CONTROLS: Controls = { clockOffsetMs: 0, whatsAppInstalled: true, showStrip: true };

declare global {
  /** Lets a browser test change the controls of an open page at once, offline too. */
  var applyDevControls: ((controls: Controls) => Promise<void>) | undefined;
}
