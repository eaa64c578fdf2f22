// Hermes has no Intl.PluralRules of its own.
import 'intl-pluralrules';
import { registerRootComponent, uuid } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { audioEngine } from './src/platform/audio/audioEngine';
import { keepAwake } from './src/platform/keepAwake';
import { storage } from './src/platform/storage';
import type { Services } from './src/ports/services';

const services: Services = { audio: audioEngine, storage, keepAwake, newUuid: () => uuid.v4() };

registerRootComponent(() => createElement(App, { services }));
