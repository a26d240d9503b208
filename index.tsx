import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createDeviceAdapters } from '@/platform/createDeviceAdapters';

const adapters = createDeviceAdapters();

function Root(): ReactElement {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
