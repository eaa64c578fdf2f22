import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
// Unlike crypto.randomUUID, this also works over plain http.
import { v4 as newUuid } from 'uuid';
import { App } from './src/app/App';
import { audioEngine } from './src/platform/audio/audioEngine.web';
import { keepAwake } from './src/platform/keepAwake.web';
import { storage } from './src/platform/storage.web';
import type { Services } from './src/ports/services';

const services: Services = { audio: audioEngine, storage, keepAwake, newUuid };

const root = document.getElementById('root');
if (!root) throw new Error('The page has no #root element');
createRoot(root).render(createElement(App, { services }));
