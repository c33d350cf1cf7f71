import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import type * as ink from './ink';

export type Ink = typeof ink;

/** Skia is megabytes of WebAssembly, so only a screen that draws fetches it, from our own server. */
export async function loadInk(): Promise<Ink> {
  // Skia's loader remembers a failure for good, so the download that may fail comes before it.
  const [download, { LoadSkiaWeb }] = await Promise.all([
    fetch(wasmUrl),
    import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'),
  ]);
  if (!download.ok) throw new Error(`${wasmUrl} answered ${download.status}.`);
  const wasm = URL.createObjectURL(await download.blob());
  await LoadSkiaWeb({ locateFile: () => wasm });
  URL.revokeObjectURL(wasm);
  return { ...(await import('./ink')) };
}
