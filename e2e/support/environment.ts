// With PREVIEW_URL set, the tests use the servers of a running `npm run dev` and start none.
const isUsingDevServers = process.env.PREVIEW_URL !== undefined;

export const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://127.0.0.1:8092';
export const API_URL = `http://127.0.0.1:${isUsingDevServers ? 8000 : 8090}`;
export const SERVER_OUTPUT_DIRECTORY = isUsingDevServers ? '.output/dev' : '.output/e2e';

export const SERVER_ENVIRONMENT = {
  DEV_HOST: '127.0.0.1',
  DEV_API_PORT: new URL(API_URL).port,
  DEV_SMTP_PORT: '8091',
  DEV_DATABASE_NAME: 'lampada_e2e',
  DEV_RECREATE_DATABASE: 'true',
  DEV_OUTPUT_DIRECTORY: SERVER_OUTPUT_DIRECTORY,
  DEV_PREVIEW_ORIGINS: PREVIEW_URL,
  DEV_REQUESTS_PER_MINUTE: '10000',
};
