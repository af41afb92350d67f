import { deviceServices, deviceViews } from '../../src/device/deviceServices';
import { start } from '../../src/start';
import { localEntitlements } from '../stand-ins/localEntitlements';
import { localWeather } from './localWeather';

const services = deviceServices();

start(
  {
    ...services,
    weatherProvider: localWeather(),
    entitlements: localEntitlements(services.clock, services.settingsStore),
  },
  deviceViews,
);
