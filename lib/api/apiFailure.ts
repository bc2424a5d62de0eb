import { isAxiosError } from 'axios';

export type ApiFailure =
  | { kind: 'timeout' | 'unreachable' | 'server_error' | 'local_error' }
  | {
      kind: 'refused';
      status: number;
      code: string;
      message: string;
      fields: Record<string, string>;
    };

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** `local_error` is anything that a request did not cause, such as a failed storage write. */
export function getApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError(error)) return { kind: 'local_error' };
  if (!error.response) {
    return { kind: TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'unreachable' };
  }
  const { status, data } = error.response;
  // A reply without a code comes from a proxy or a captive portal, and says nothing about the request.
  if (status >= 500 || typeof data?.code !== 'string') return { kind: 'server_error' };
  return {
    kind: 'refused',
    status,
    code: data.code,
    message: data.message,
    fields: data.fields ?? {},
  };
}

export function getErrorCode(error: unknown): string | undefined {
  const failure = getApiFailure(error);
  return failure.kind === 'refused' ? failure.code : undefined;
}

/** Returns a sentence for the member. */
export function describeApiError(error: unknown): string {
  const failure = getApiFailure(error);
  switch (failure.kind) {
    case 'timeout':
      return 'That took too long. Check your connection and try again.';
    case 'unreachable':
      return 'We could not reach Steadyleaf. Check your connection and try again.';
    case 'server_error':
      return 'Something went wrong on our side. Please try again in a moment.';
    case 'local_error':
      return 'We could not save that on this phone. Free up some space and try again.';
    case 'refused':
      return Object.values(failure.fields)[0] ?? failure.message;
  }
}
