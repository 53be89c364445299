import ky from 'ky';
import { urlOf, type Endpoint, type Input, type Output, type UntypedInput } from './endpoint.ts';
import { ApiError, errors } from './errors.ts';

export interface CallOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
  /** A body that is not JSON: bytes go as `application/octet-stream`. */
  upload?: Uint8Array<ArrayBuffer> | FormData;
}

/** The input may be left out when the contract needs none. */
export type CallArguments<E extends Endpoint> =
  object extends Input<E> ? [input?: Input<E>, options?: CallOptions] : [input: Input<E>, options?: CallOptions];

/** Every failure is an `ApiError`; one that got no answer has the code `offline`. */
export interface ApiClient {
  call: <E extends Endpoint>(contract: E, ...rest: CallArguments<E>) => Promise<Output<E>>;
  download: <E extends Endpoint>(contract: E, ...rest: CallArguments<E>) => Promise<Uint8Array<ArrayBuffer>>;
}

interface Connection {
  baseUrl: string;
  token: string | null;
  fetch: typeof fetch;
  /** Told each answer's status, or null when there was none. */
  onAnswer?: (status: number | null) => void;
}

const TIMEOUT_MS = { call: 20_000, transfer: 300_000 };
/** A body may take this many times as long as its headers: a first sync or an export is large. */
const BODY_PATIENCE = 10;
const offline = (): ApiError => new ApiError(0, 'offline', 'The server could not be reached.');

export function createApiClient({ baseUrl, token, fetch, onAnswer }: Connection): ApiClient {
  async function exchange<T>(
    contract: Endpoint,
    input: UntypedInput,
    { upload, signal, timeoutMs = upload ? TIMEOUT_MS.transfer : TIMEOUT_MS.call }: CallOptions,
    read: (response: Response) => Promise<T>,
  ): Promise<T> {
    try {
      const response = await ky(baseUrl + urlOf(contract, input), {
        method: contract.method,
        ...(upload ? { body: upload } : { json: input.body }),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(ArrayBuffer.isView(upload) && { 'content-type': 'application/octet-stream' }),
        },
        fetch,
        signal,
        timeout: timeoutMs,
        retry: 0,
        throwHttpErrors: false,
      });
      onAnswer?.(response.status);
      if (!response.ok) throw await inTime(refusalIn(response), timeoutMs);
      return await inTime(read(response), BODY_PATIENCE * timeoutMs);
    } catch (error) {
      if (error instanceof ApiError || signal?.aborted) throw error;
      onAnswer?.(null);
      throw offline();
    }
  }

  return {
    call: (contract, ...[input, options]) =>
      exchange(contract, (input ?? {}) as UntypedInput, { ...options }, async (response) =>
        response.status === 204 ? undefined : ((await response.json()) as unknown),
      ) as never,
    download: (contract, ...[input, options]) =>
      exchange(
        contract,
        (input ?? {}) as UntypedInput,
        { timeoutMs: TIMEOUT_MS.transfer, ...options },
        async (response) => new Uint8Array(await response.arrayBuffer()),
      ),
  };
}

// ky's timeout ends with the headers, and a phone's fetch has none: a connection lost after them would hang for good.
function inTime<T>(reading: Promise<T>, ms: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The answer stopped arriving.')), ms);
    void reading.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function refusalIn(response: Response): Promise<ApiError> {
  const {
    code,
    message = '',
    ...details
  } = (await response.json().catch(() => ({}))) as { code?: string; message?: string };
  if (code) return new ApiError(response.status, code, message, details);
  // Not our format, so a proxy answered.
  return response.status === 413 ? errors.too_large() : errors.unavailable();
}
