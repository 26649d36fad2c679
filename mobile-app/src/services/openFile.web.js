// A download goes to the device's own viewer. In a tab, a blob: address would have the app's origin.
export { default } from './shareFile';
