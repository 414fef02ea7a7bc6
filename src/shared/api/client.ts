import { AxiosError, create, isAxiosError } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = create({
  baseURL: process.env.EXPO_PUBLIC_API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays are sent as `stopId=a&stopId=b`.
  paramsSerializer: { indexes: null },
});

// A Wi-Fi sign-in page or a proxy's maintenance page also answers 200, and must not pass for the API's response.
apiClient.interceptors.response.use((response) => {
  if (response.status === 200 && typeof response.data !== 'object') {
    const message = `The response to ${response.config.url} is not a JSON object`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, response.config, response.request, response);
  }
  return response;
});

/** Sends `token` as the bearer token of every later request, or stops sending one. */
export function setAccessToken(token: string | undefined): void {
  apiClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** Calls `listener` when the server refuses the current bearer token. Returns the function that unsubscribes. */
export function subscribeToUnauthorized(listener: () => void): () => void {
  const interceptorId = apiClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const sentHeader = error.config?.headers.Authorization;
      if (sentHeader && sentHeader === apiClient.defaults.headers.common.Authorization) listener();
    }
    throw error;
  });
  return () => apiClient.interceptors.response.eject(interceptorId);
}
