import type { Pedometer as Library } from 'expo-sensors';
import type { Pedometer } from '../../services/pedometer';

export type MotionLibrary = Pick<
  typeof Library,
  | 'getPermissionsAsync'
  | 'getStepCountAsync'
  | 'isAvailableAsync'
  | 'requestPermissionsAsync'
  | 'watchStepCount'
>;

export function motionPedometer(library: MotionLibrary, platform: string): Pedometer {
  // Android counts only while the app is on screen, which would miss every walk in a pocket.
  const keepsHistory = async () => platform === 'ios' && library.isAvailableAsync();
  return {
    access: async () =>
      (await keepsHistory()) ? (await library.getPermissionsAsync()).status : 'unavailable',
    async requestAccess() {
      if (await keepsHistory()) await library.requestPermissionsAsync();
    },
    stepsDuring: async ({ startedAt, endedAt }) =>
      (await library.getStepCountAsync(new Date(startedAt), new Date(endedAt))).steps,
    watch(onSteps) {
      const subscription = library.watchStepCount(onSteps);
      return () => subscription.remove();
    },
  };
}
