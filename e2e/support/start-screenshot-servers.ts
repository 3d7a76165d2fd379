import { startApiServer, startPreviewServer } from './servers';

/** Set E2E_API_URL to use a development server that is already running. */
export default async function startScreenshotServers() {
  const preview = await startPreviewServer();
  const api = process.env.E2E_API_URL ? undefined : await startApiServer({ isSeeded: true });
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URL ??= api.url;
  return () => Promise.all([preview.stop(), api?.stop()]);
}
