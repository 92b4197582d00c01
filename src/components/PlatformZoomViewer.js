export { default } from './ZoomViewer';
