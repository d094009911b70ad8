import { createHttpBackend } from '@vilacopa/contract/client';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Runtime } from '@/runtime/runtime';
import { createServices } from '@/services/create-services';
import { getServerUrl } from '@/services/server-url';
import { registerServiceWorker } from '@/services/service-worker';
import { App } from './App';

const runtime = new Runtime(createServices(createHttpBackend(getServerUrl())));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));
registerServiceWorker();
