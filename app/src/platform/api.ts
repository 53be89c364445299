import { createApiClient, type ApiClient } from '@garage/core/api/client';
import { useConnection } from './connection';
import { serverUrl } from './serverUrl';
import { expireToken, useSession } from './session';

function client(): ApiClient {
  const token = useSession.getState()?.token ?? null;
  return createApiClient({
    baseUrl: serverUrl,
    token,
    fetch: (...request) => fetch(...request),
    onAnswer(status) {
      useConnection.setState({ serverAnswers: status !== null && status !== 502 && status !== 504 });
      if (status === 401 && token) expireToken(token);
    },
  });
}

/** Calls the server as whoever is signed in. */
export const api: ApiClient = {
  call: (contract, ...rest) => client().call(contract, ...rest),
  download: (contract, ...rest) => client().download(contract, ...rest),
};
