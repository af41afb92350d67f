import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Services } from '../../services/services';
import { healthKitStore } from './healthKitStore';
import { motionPedometer } from './motionPedometer';

export function healthServices(): Pick<Services, 'healthStore' | 'pedometer'> {
  const hasHealth = Platform.OS === 'ios' && HealthKit.isHealthDataAvailable();
  return {
    healthStore: hasHealth ? healthKitStore(HealthKit) : undefined,
    pedometer: motionPedometer(Pedometer, Platform.OS),
  };
}
