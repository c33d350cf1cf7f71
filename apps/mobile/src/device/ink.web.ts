import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import type * as ink from '../components/critiques/ink';

export type Ink = typeof ink;

/** Skia is megabytes of WebAssembly, so only a screen that draws fetches it, from our own server. */
export async function loadInk(): Promise<Ink> {
  // Skia's loader remembers a failure for good, so the download that may fail comes before it.
  const [module, { LoadSkiaWeb }] = await Promise.all([
    WebAssembly.compileStreaming(fetch(wasmUrl)),
    import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'),
  ]);
  await LoadSkiaWeb({
    instantiateWasm(imports, ready) {
      void WebAssembly.instantiate(module, imports).then(ready);
      return {};
    },
  });
  return { ...(await import('../components/critiques/ink')) };
}
