import axios, { type AxiosAdapter, type AxiosProgressEvent, type AxiosResponse } from 'axios';
import { translatorFor } from '../i18n/translator';
import { errorBodySchema, languageSchema } from '../types/common.types';
import { TEMPLATE_FORMAT, TEMPLATE_FORMAT_HEADER } from '../types/template-format';
import { ApiError, NetworkError, UnreadableReply } from './api-error';
import { createApi, type AnyRequest, type TokenStore, type Transport } from './client';
import type { Route } from './route';
import type { FileReply, LoadgateApi } from './routes';

export const REQUEST_TIMEOUT_MS = 20_000;

// A phone reports bytes as sent once its socket has taken them, which can be a whole photo ahead of the link.
const SOCKET_BUFFER_BYTES = 1_000_000;
const SLOWEST_BYTES_PER_MS = 10;

export interface HttpOptions {
  baseUrl: string;
  /** For the messages of errors that arise before the server knows who is asking. */
  language?: () => string;
  adapter?: AxiosAdapter;
}

function pathOf({ path }: Route, params: AnyRequest['params'] = {}): string {
  return path.replace(/:(\w+)|\*/g, (_, name: string | undefined) =>
    name
      ? encodeURIComponent(params[name] ?? '')
      : String(params['*']).split('/').map(encodeURIComponent).join('/'),
  );
}

/** The server reads the parts as they arrive, so text comes first and files follow in the route's order. */
function formOf(fileNames: readonly string[], { fields = {}, files = {} }: AnyRequest): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, value);
  for (const name of fileNames) {
    // React Native's FormData also takes `{uri, name, type}`, which the DOM's types don't know.
    if (files[name]) form.append(name, files[name] as Blob);
  }
  return form;
}

function jsonOf({ data }: AxiosResponse<string | ArrayBuffer>): unknown {
  try {
    return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  } catch (cause) {
    throw new NetworkError('The reply is not JSON', { cause });
  }
}

function fileOf(response: AxiosResponse<string | ArrayBuffer>): FileReply {
  const [mimeType = ''] = String(response.headers['content-type'] ?? '').split(';');
  if (response.status === 202) {
    throw new ApiError(202, { code: 'notReady', message: '', details: { reply: jsonOf(response) } });
  }
  if (
    typeof response.data === 'string' ||
    ['', 'text/html', 'text/plain', 'application/json'].includes(mimeType)
  ) {
    throw new NetworkError('The reply is a page, not a file');
  }
  return { bytes: new Uint8Array(response.data), mimeType };
}

/** A portal or proxy can answer with any status, so only a body in our own shape counts as an answer. */
function replyOf(route: Route, response: AxiosResponse<string | ArrayBuffer>, language?: string): unknown {
  if (response.status >= 300) {
    const body = errorBodySchema.safeParse(jsonOf(response));
    throw body.success
      ? new ApiError(response.status, body.data)
      : new NetworkError(`Status ${response.status} from another server`);
  }
  if (route.reply === 'file') return fileOf(response);
  const json = jsonOf(response);
  let reply = route.reply.safeParse(json);
  if (!reply.success && route.salvage)
    reply = route.reply.safeParse(
      route.salvage(json, translatorFor(languageSchema.catch('en').parse(language))),
    );
  if (reply.success) return reply.data;
  const Failure = TEMPLATE_FORMAT_HEADER in response.headers ? UnreadableReply : NetworkError;
  throw new Failure('The reply has the wrong shape', { cause: reply.error });
}

export function httpTransport({ baseUrl, language, adapter }: HttpOptions): Transport {
  const http = axios.create({
    baseURL: baseUrl,
    // Never fetch: Expo's cannot send a file from disk, and no fetch reports an upload's progress.
    adapter: adapter ?? ['xhr', 'http'],
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
    transformResponse: [],
    paramsSerializer: { indexes: null },
  });

  return async (route, request, accessToken) => {
    const { signal, onProgress, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    const controller = new AbortController();
    const abort = () => controller.abort();
    // The timeout restarts whenever bytes move, so a large file gets through a slow link.
    let timer = setTimeout(abort, timeoutMs);
    const moved =
      (isFile: boolean) =>
      ({ progress, upload, loaded }: AxiosProgressEvent) => {
        if (controller.signal.aborted) return;
        clearTimeout(timer);
        const buffered = isFile && upload ? Math.min(loaded, SOCKET_BUFFER_BYTES) : 0;
        timer = setTimeout(abort, timeoutMs + buffered / SLOWEST_BYTES_PER_MS);
        if (isFile && progress !== undefined) onProgress?.(progress);
      };
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);

    const data = route.form ? formOf(route.form.files, request) : route.body && (request.body ?? {});
    const response = await http
      .request<string | ArrayBuffer>({
        method: route.method,
        url: pathOf(route, request.params),
        params: request.query,
        data,
        headers: {
          // Without this, axios labels an empty POST as a form.
          'Content-Type': data ? undefined : false,
          'Accept-Language': language?.(),
          [TEMPLATE_FORMAT_HEADER]: TEMPLATE_FORMAT,
          Authorization: accessToken && `Bearer ${accessToken}`,
        },
        responseType: route.reply === 'file' ? 'arraybuffer' : 'text',
        signal: controller.signal,
        onUploadProgress: data ? moved(route.form !== undefined) : undefined,
        onDownloadProgress: moved(route.reply === 'file'),
      })
      .catch((error: unknown) => {
        // No cause is attached: axios's error holds the request, with its token and content.
        throw new NetworkError(axios.isAxiosError(error) ? error.code : 'No reply');
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
        abort();
      });
    return replyOf(route, response, language?.());
  };
}

export function createHttpApi(options: HttpOptions & { tokens?: TokenStore }): LoadgateApi {
  return createApi(httpTransport(options), options.tokens);
}
