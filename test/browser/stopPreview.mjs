export default async function stopPreview() {
  await globalThis.stopPreviewServer();
}
