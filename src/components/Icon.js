import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { usePalette } from '../theme';

/** Decoration only: its control carries the label. `color` is a palette key or a color. */
const Icon = ({ name, size = 22, color = 'text', style }) => {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color] ?? color}
      style={style}
    />
  );
};

export default Icon;
