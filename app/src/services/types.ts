import type { ComponentType } from 'react';

export type SignInError = 'cancelled' | 'notConfigured' | 'unavailable' | 'failed';

export type SignInProps = {
  /** True while the app exchanges a token with its server. */
  busy: boolean;
  onToken(idToken: string): void;
  onError(error: SignInError): void;
};

export type Links = {
  canOpenURL(url: string): Promise<boolean>;
  openURL(url: string): Promise<unknown>;
};

export type HtmlDocument = {
  /** The file's name without an extension, such as "Receipt R-2026-0042". */
  name: string;
  /** A whole page that loads nothing: styles, fonts and pictures are inline. */
  html: string;
  orientation?: 'portrait' | 'landscape';
};

export type BinaryFile = {
  /** The file's name with its extension. */
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
};

export type PickedFile = {
  name: string;
  size: number;
  /** Apart from picking, so that a file that is too large is refused unread. */
  read(): Promise<Uint8Array<ArrayBuffer>>;
};

/** `share`, `print` and `shareFile` resolve once the system has been asked; it never says what the user chose. */
export type Documents = {
  /** Phones store an A4 PDF and open the share sheet. Browsers download the page. */
  share(document: HtmlDocument): Promise<void>;
  /** Opens the print dialog, which can also save a PDF. */
  print(document: HtmlDocument): Promise<void>;
  /** Phones store the file and open the share sheet. Browsers download it. */
  shareFile(file: BinaryFile): Promise<void>;
  /** Null when the user backs out. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Inline `@font-face` rules (400 and 700) for 'Inter' and, if `text` needs it, 'Noto Sans Devanagari'. */
  fontCss(text: string): Promise<string>;
};

export type Notice = { title: string; body?: string };

export type Notifier = {
  register(): Promise<void>;
  /** Returns the function that unsubscribes. */
  onMessage(handler: (notice: Notice) => void): () => void;
};

/** Everything through which the app touches the outside world. An entry point hands it to `App`. */
export type Services = {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  /** Milliseconds since the epoch, by this device's clock. */
  now(): number;
  /** Draws the identity provider's button. */
  SignIn: ComponentType<SignInProps>;
  /** Makes the provider ask for an account again at the next sign-in. */
  forgetSignIn(): Promise<void>;
  links: Links;
  documents: Documents;
  notifier?: Notifier;
};
