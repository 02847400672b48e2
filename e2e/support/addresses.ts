/** Distinct from the ports of `npm run dev`, so that both can run at once. */
export const API_PORT = Number(process.env.BROWSER_TEST_PORT ?? 3100);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
