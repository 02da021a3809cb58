import type { Drawings } from './load-drawings';

/** A browser must start Skia's engine, 3 MB of WebAssembly, before any module that draws is run. */
export async function loadDrawings(): Promise<Drawings> {
  if (!new OffscreenCanvas(1, 1).getContext('webgl2')) throw new Error('Skia needs WebGL.');
  // Fetched here, because LoadSkiaWeb never tries again after a failed download.
  const response = await fetch('/canvaskit.wasm');
  if (!response.ok) throw new Error(`canvaskit.wasm: ${response.status}`);
  const engine = URL.createObjectURL(await response.blob());
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => engine });
  URL.revokeObjectURL(engine);
  return import('../skia');
}
