import '../global.css';
import './preview/app.css';

import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import {createRoot} from 'react-dom/client';

const CANVASKIT_URL = new URL(
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  import.meta.url,
);

// Skia reads CanvasKit at import time, so the app is imported only after it loads.
await LoadSkiaWeb({locateFile: () => CANVASKIT_URL.href});
const [{App}, {createBrowserServices}] = await Promise.all([
  import('@/App'),
  import('./standIns/createBrowserServices'),
]);

createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices()} />,
);
