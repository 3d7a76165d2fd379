import { startApiServer, startPreviewServer } from './servers';

export default async function startAcceptanceServers() {
  const preview = await startPreviewServer();
  const api = await startApiServer({ isSeeded: false });
  Object.assign(process.env, {
    E2E_PREVIEW_URL: preview.url,
    E2E_API_URL: api.url,
    E2E_DATABASE_URL: api.databaseUrl,
  });
  return () => Promise.all([preview.stop(), api.stop()]);
}
