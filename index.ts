import { createDeviceServices } from './lib/services/device/createDeviceServices';
import { registerApp } from './registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built');

registerApp(createDeviceServices(apiUrl));
