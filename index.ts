import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './app/App';
import { unavailableBilling } from './app/services/billing/unavailableBilling';
import { createDeviceServices } from './app/services/createDeviceServices';

const services = createDeviceServices(unavailableBilling);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
