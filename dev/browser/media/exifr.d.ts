// The lite build reads JPEG and HEIC, and lacks the Node imports that Metro can't bundle.
declare module 'exifr/dist/lite.esm.mjs' {
  export { default } from 'exifr';
}
