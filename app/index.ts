import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { MissingSettingsApp } from './MissingSettingsApp';
import { missingSettingNames } from './settings';

registerRootComponent(
  missingSettingNames.length > 0
    ? MissingSettingsApp
    : createApp(async () => (await import('./services')).createServices()),
);
