import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createFeatures } from './createFeatures';
import type { Services } from './services/services';
import type { Views } from './services/views';
import { FeaturesContext } from './useFeatures';

const routes = require.context('./app', true, /\.tsx?$/);

/** Runs as the bundle loads, so that recording works when the system mounts no screen. */
export function start(services: Services, views: Views) {
  const features = { ...createFeatures(services), ...views };
  registerRootComponent(function App() {
    return (
      <FeaturesContext value={features}>
        <QueryClientProvider client={features.queryClient}>
          <ExpoRoot context={routes} />
        </QueryClientProvider>
      </FeaturesContext>
    );
  });
  return features;
}
