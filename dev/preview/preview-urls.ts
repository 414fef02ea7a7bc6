const parameters = new URLSearchParams(window.location.search);

/** `?api=<url>` overrides the API's address. */
export const API_URL = parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000';

/** `?region=<url>` overrides the directory of the built map. */
export const REGION_URL = parameters.get('region') ?? `${API_URL}/dev/map/`;

/** `?link=stops/<id>` opens the app as that deep link would. */
export const DEEP_LINK_PATH = parameters.get('link');

/** The development server's inbox listens on the port after the API's. */
export const INBOX_URL = Object.assign(new URL(API_URL), { port: Number(new URL(API_URL).port) + 1 }).origin;
