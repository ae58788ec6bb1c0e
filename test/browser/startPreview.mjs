import { startPreviewServer } from '../../scripts/previewServer.mjs';

export default async function startPreview() {
  globalThis.stopPreviewServer = await startPreviewServer();
}
