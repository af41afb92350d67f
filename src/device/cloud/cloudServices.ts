import { requireOptionalNativeModule } from 'expo';
import type { Services } from '../../services/services';
import { iCloudStore, type ICloudFiles } from './iCloudStore';

export function cloudServices(): Pick<Services, 'cloudStore'> {
  const native = requireOptionalNativeModule<ICloudFiles>('ICloudFiles');
  return { cloudStore: native ? iCloudStore(native) : undefined };
}
