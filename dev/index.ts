import '@expo/metro-runtime';

import { router } from 'expo-router';
import { Platform } from 'react-native';

import { registerApp } from '../registerApp';

import { createDevMenu } from './createDevMenu';
import type { DevHandle, DevServices } from './DevServices';
import { ignoreSvgAttributeWarning } from './ignoreSvgAttributeWarning';

// The device services import native modules, which the browser must not evaluate.
/* eslint-disable @typescript-eslint/no-require-imports */
const services: DevServices =
  Platform.OS === 'web'
    ? require('./createBrowserServices').createBrowserServices()
    : require('./createPhoneServices').createPhoneServices();
/* eslint-enable @typescript-eslint/no-require-imports */

if (Platform.OS === 'web') ignoreSvgAttributeWarning();

const session = registerApp(services, services.isMenuHidden ? undefined : createDevMenu(services));

Object.assign(globalThis, { steadyleaf: { services, session, router } satisfies DevHandle });
