import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { PhoneFrame } from './PhoneFrame';
import { readPreviewOptions } from './previewOptions';
import { isScenarioName, loadScenario } from './scenarios/loadScenario';
import { createBrowserServices } from './services/createBrowserServices';

const MIN_FRAME_WINDOW_WIDTH = 800;

async function createPreview(): Promise<ReactNode> {
  const url = new URL(location.href);
  const options = readPreviewOptions(url);
  const services = createBrowserServices(options);

  if (isScenarioName(options.scenario)) {
    await loadScenario(options.scenario, services);
    // Without the parameter, a reload keeps the data.
    url.searchParams.delete('scenario');
    history.replaceState(null, '', url);
  }
  if (window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
    return <PhoneFrame url={url} />;
  }

  // Skia reads this global when it is imported, so the app is imported afterwards.
  Object.assign(globalThis, {
    CanvasKit: await initializeCanvasKit({ locateFile: () => canvasKitUrl }),
  });
  const { App } = await import('../src/app/App');
  return <App services={services} />;
}

createPreview().then(preview =>
  createRoot(document.getElementById('root') ?? document.body).render(preview),
);
