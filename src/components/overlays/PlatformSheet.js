export { default } from './SheetPanel';
