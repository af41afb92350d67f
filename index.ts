import { deviceServices, deviceViews } from './src/device/deviceServices';
import { start } from './src/start';

start(deviceServices(), deviceViews);
