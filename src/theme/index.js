export {
  COLUMN_WIDTH,
  TOUCH_TARGET,
  fonts,
  radius,
  space,
  typedText,
  typography,
} from './metrics';
export { PaletteProvider, usePalette } from './PaletteProvider';
export { palettes, toneColors } from './palettes';
