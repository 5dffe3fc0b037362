import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { App } from '../app/App';
import { createDeviceServices } from '../app/services/createDeviceServices';
import { FakeBilling } from './FakeBilling';
import { createPreview } from './preview/createPreview';
import { PreviewPage } from './preview/PreviewPage';

function createRootComponent(): ComponentType {
  const isBrowser = Platform.OS === 'web';
  // The page at / holds the menu, and shows /?app in a frame the size of a phone.
  if (isBrowser && !new URLSearchParams(location.search).has('app')) return PreviewPage;

  const services = isBrowser ? createPreview() : createDeviceServices(new FakeBilling());
  return function DevApp() {
    return <App services={services} />;
  };
}

registerRootComponent(createRootComponent());
