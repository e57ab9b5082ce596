import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { device } from './device';
import { connectToServer } from './services/server';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of your Quadhop server.');

const backend = connectToServer(apiUrl);

registerRootComponent(() => createElement(App, { device, backend }));
