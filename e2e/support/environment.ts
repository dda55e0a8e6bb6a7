/** The defaults differ from those of `npm run dev`, so tests never touch development data. */
export const API_PORT = process.env.E2E_API_PORT ?? '8180';
export const METRO_PORT = process.env.E2E_METRO_PORT ?? '8181';

export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${METRO_PORT}`;

export const SCRATCH_NAME = `tongzhuo_e2e_${API_PORT}`;
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
databaseUrl.pathname = SCRATCH_NAME;
export const DATABASE_URL = databaseUrl.href;
