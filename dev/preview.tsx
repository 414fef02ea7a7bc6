import '@expo/metro-runtime';

import { AxiosError } from 'axios';
import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { getLinkedState } from '@/navigation/linking';
import type { JourneyParams } from '@/navigation/routes';
import { apiClient } from '@/shared/api/client';

import { createBrowserPlatform } from './adapters/browser-platform';
import { getDeviceSettings, subscribeToDeviceSettings, updateDeviceSettings } from './preview/device-settings';
import { PhoneFrame } from './preview/PhoneFrame';
import { API_URL, DEEP_LINK_PATH } from './preview/preview-urls';
import { createRouteSimulator } from './preview/route-simulator';

const MIN_FRAMED_WINDOW_WIDTH = 760;

async function createPreviewApp() {
  window.updateDeviceSettings = updateDeviceSettings;
  subscribeToDeviceSettings(({ hasLargeText }) =>
    document.documentElement.classList.toggle('large-text', hasLargeText),
  );

  apiClient.defaults.baseURL = API_URL;
  apiClient.interceptors.request.use((config) => {
    if (getDeviceSettings().isOffline) throw new AxiosError('The preview is offline', AxiosError.ERR_NETWORK, config);
    return config;
  });

  const simulator = createRouteSimulator();
  return (
    <App
      platform={await createBrowserPlatform(simulator)}
      navigationProps={{
        documentTitle: { enabled: false },
        initialState: DEEP_LINK_PATH ? getLinkedState(DEEP_LINK_PATH) : undefined,
        onStateChange(state) {
          const params = state?.routes.find((route) => route.name === 'Tracking')?.params as JourneyParams | undefined;
          simulator.setJourney(params?.option);
        },
      }}
    />
  );
}

async function startPreview() {
  const container = document.getElementById('root');
  if (!container) throw new Error('dev/public/index.html has no element with id "root"');
  createRoot(container).render(
    window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH ? <PhoneFrame /> : await createPreviewApp(),
  );
}

void startPreview();
