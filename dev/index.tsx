import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { App } from '@/App';

import { createDevAdapters } from './createDevAdapters';

const adaptersPromise = createDevAdapters();

function DevApp(): ReactElement {
  return <App adapters={use(adaptersPromise)} />;
}

function Root(): ReactElement {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(Root);
