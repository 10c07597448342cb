import { serveWebExport } from '@carryfolio/dev/automation/webExport';

export default async function startWebServer() {
  const { url, stop } = await serveWebExport();
  process.env.APP_URL = url;
  return stop;
}
