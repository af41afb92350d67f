// Lets this file import TypeScript, as Expo's guide to app config advises.
import 'tsx/cjs';
import { appConfig } from './config/appConfig';

export default appConfig('.');
