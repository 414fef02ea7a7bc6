import { create, isAxiosError } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = create({
  baseURL: process.env.EXPO_PUBLIC_API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays are sent as `stopId=a&stopId=b`.
  paramsSerializer: { indexes: null },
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
