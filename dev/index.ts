import { createApp } from '@waystamp/app/createApp';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp(async () => (await import('./services')).createDevServices()));
