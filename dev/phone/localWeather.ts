import { requireOptionalNativeModule } from 'expo';
import { weatherKitProvider, type WeatherKit } from './weatherKitProvider';

export const localWeather = () =>
  weatherKitProvider(requireOptionalNativeModule<WeatherKit>('WalkWeatherKit'));
