import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { nativeViews } from './src/components/native/nativeViews';
import { defineAlertTask } from './src/state/device/native/alertTask';
import { defineLocationTask } from './src/state/device/native/locationTask';
import { createNativeServices } from './src/state/device/native/nativeServices';

const services = { ...createNativeServices(), ...nativeViews };

// The system can start these tasks without mounting the app, so they are defined at the top level.
defineLocationTask(services);
defineAlertTask(services);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
