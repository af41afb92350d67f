import * as picker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as linking from 'expo-linking';
import type { Services } from '../../services/services';
import { appFiles } from '../system/appFiles';
import { deviceInbox } from './deviceInbox';

export function inboxServices(): Pick<Services, 'fileInbox'> {
  return { fileInbox: deviceInbox({ picker, linking, fileSystem, files: appFiles(fileSystem) }) };
}
