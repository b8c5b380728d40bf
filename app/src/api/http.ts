import { isProblemCode, Refusal, type ErrorReply, type Problem, type ProblemCode } from '@takhti/domain';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { debounce } from 'es-toolkit';

const TIMEOUT_MS = 20_000;
/** For work that takes the server long, such as a spreadsheet. */
export const LONG_TIMEOUT_MS = 180_000;

export interface ApiOptions {
  baseURL: string;
  /** Carries requests in place of the platform's own HTTP. */
  adapter?: AxiosAdapter;
  token(): string | null;
  /** Hears of every failure, with the token that the request bore. */
  onProblem(problem: Problem, token: string | null): Promise<void>;
}

const PROXY_PROBLEMS: Record<number, ProblemCode> = {
  413: 'tooLarge',
  429: 'tooFast',
  511: 'needsConnection',
};

const hasType = ({ headers }: AxiosResponse, type: string) => String(headers['content-type']).includes(type);

function statedProblem({ data, config }: AxiosResponse): Problem | undefined {
  try {
    const reply: ErrorReply =
      config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data;
    return isProblemCode(reply.problem.code) ? reply.problem : { code: 'invalid' };
  } catch {
    return undefined;
  }
}

function problemIn(response: AxiosResponse | undefined): Problem {
  if (!response) return { code: 'needsConnection' };
  const { status } = response;
  const stated = statedProblem(response);
  if (stated) return stated;
  // A Wi-Fi login page may answer 401 too, and must sign nobody out.
  if (status === 401 && !hasType(response, 'html')) return { code: 'signedOut' };
  return { code: PROXY_PROBLEMS[status] ?? (status >= 500 ? 'serverFault' : 'needsConnection') };
}

export class ApiFailure extends Refusal {
  /** Whether our own server read the request and judged it invalid. */
  readonly judged: boolean;

  constructor(response: AxiosResponse | undefined) {
    super(problemIn(response));
    this.judged = response?.status === 422 && !!statedProblem(response);
  }
}

/** Every call resolves to the server's own answer or throws an `ApiFailure`. */
export function createApi({ baseURL, adapter, token, onProblem }: ApiOptions) {
  const http = axios.create({
    baseURL,
    validateStatus: null,
    ...(adapter && { adapter }),
  });

  /** `timeout` limits silence, not the whole exchange, so that a large reply gets through a slow connection. */
  async function request<Reply>({ timeout = TIMEOUT_MS, ...config }: AxiosRequestConfig): Promise<Reply> {
    const bearer = token();
    const headers = bearer ? { Authorization: `Bearer ${bearer}` } : {};
    const stop = new AbortController();
    const { signal } = stop;
    const heard = debounce(() => stop.abort(), timeout, { signal });
    heard();
    const response = await http
      .request<Reply>({ ...config, headers, signal, onUploadProgress: heard, onDownloadProgress: heard })
      .catch(() => undefined);
    stop.abort();
    if (response && isAnswer(response)) return response.data;
    const failure = new ApiFailure(response);
    await onProblem(failure.problem, bearer);
    throw failure;
  }

  return {
    request,
    get: <Reply>(url: string, params?: object) => request<Reply>({ url, params }),
    post: <Reply>(url: string, data?: object, params?: object) =>
      request<Reply>({ method: 'post', url, data, params }),
    delete: <Reply>(url: string, data?: object) => request<Reply>({ method: 'delete', url, data }),
    download: async (url: string, params?: object) =>
      new Uint8Array(
        await request<ArrayBuffer>({ url, params, responseType: 'arraybuffer', timeout: LONG_TIMEOUT_MS }),
      ),
  };
}

export type Api = ReturnType<typeof createApi>;

/** A captive portal answers 200 with a page of its own, and axios leaves JSON that was cut short as text. */
function isAnswer(response: AxiosResponse): boolean {
  const { status, data } = response;
  return (
    status === 204 ||
    (status >= 200 && status < 300 && typeof data === 'object' && !hasType(response, 'html'))
  );
}
