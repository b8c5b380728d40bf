import type { AxiosAdapter } from 'axios';
import type { FakeApi, FakeRequest } from './fakeApi';

interface Reply {
  status: number;
  /** Text is sent as a page, and anything else as JSON. */
  body?: unknown;
}

/** Stands between a request and the API. It may call `deliver`, throw, or answer by itself. */
export type Mishap = (
  deliver: () => Reply,
  request: FakeRequest,
  progress: () => void,
) => Reply | Promise<Reply>;

export const loseReply: Mishap = (deliver) => {
  deliver();
  throw new Error('Network Error');
};

/** The network between the app and a fake API. */
export class FakeLine {
  connected = true;
  readonly requests: FakeRequest[] = [];
  /** Each befalls one request, in order. */
  readonly mishaps: Mishap[] = [];

  constructor(private readonly api: FakeApi) {}

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.connected) throw new Error('Network Error');
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    const deliver = () => this.api.answer(request);
    const progress = () => config.onDownloadProgress({});
    const givenUp = new Promise((_, reject) => config.signal.addEventListener('abort', reject));
    const carry = async () => this.mishaps.shift()?.(deliver, request, progress) ?? deliver();
    const { status, body } = await Promise.race([carry(), givenUp]);
    const isPage = typeof body === 'string';
    const headers = { 'content-type': isPage ? 'text/html' : 'application/json' };
    return { status, statusText: '', headers, config, data: isPage ? body : JSON.stringify(body) };
  };
}
