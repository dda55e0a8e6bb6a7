/** The defaults differ from those of `npm run dev`, so tests never touch development data. */
export const API_PORT = process.env.E2E_API_PORT ?? '8180';
export const METRO_PORT = process.env.E2E_METRO_PORT ?? '8181';

export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${METRO_PORT}`;
