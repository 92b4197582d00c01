import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme';
import Icon from '../Icon';
import ListRow from '../ListRow';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** A row to pick: a radio by default, or role="checkbox". */
const Option = ({ label, description, selected, role = 'radio', ...props }) => {
  const palette = usePalette();
  return (
    <ListRow
      role={role}
      aria-checked={Boolean(selected)}
      title={label}
      subtitle={description}
      trailing={
        <Icon
          name={MARKS[role][selected ? 1 : 0]}
          size={24}
          color={selected ? 'primary' : 'outline'}
        />
      }
      style={[styles.option, selected && { borderColor: palette.primary }]}
      {...props}
    />
  );
};

export default Option;

const styles = StyleSheet.create({ option: { borderWidth: 1.5 } });
