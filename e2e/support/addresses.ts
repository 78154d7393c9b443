import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();

export const APP_PORT = Number(process.env.E2E_PORT ?? 8180);
export const SERVER_PORT = APP_PORT + 1;

export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
