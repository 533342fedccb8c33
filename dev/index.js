import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import App from '../App.js';
import { createBrowserPhone } from './browser/createBrowserPhone.js';
import PreviewFrame from './browser/PreviewFrame.js';

const phonePromise = createBrowserPhone();

function Preview() {
  const { services, controls } = use(phonePromise);

  return (
    <PreviewFrame controls={controls}>
      <App services={services} />
    </PreviewFrame>
  );
}

function PreviewRoot() {
  return (
    <Suspense>
      <Preview />
    </Suspense>
  );
}

registerRootComponent(PreviewRoot);
