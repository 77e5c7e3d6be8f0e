import path from 'node:path';

/** With E2E_USE_DEV=1 the tests use the servers of a running `npm run dev` instead of starting their own. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV === '1';

export const API_PORT = USES_DEV_SERVERS ? 8080 : 18080;
export const APP_PORT = USES_DEV_SERVERS ? 8082 : 18082;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const DATA_DIRECTORY = path.join(SERVER_DIRECTORY, USES_DEV_SERVERS ? '.data' : '.data/e2e');
