export { ImportScreen as default } from '../features/file-import/ui/ImportScreen';
