import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';

/** A white row. `children` go under the title; `trailing` replaces the chevron. */
const ListRow = ({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  style,
  children,
  ...props
}) => (
  <Card style={[styles.row, style]} {...props}>
    {icon && <IconTile icon={icon} tone={tone} />}
    <View style={styles.words}>
      <Text variant="strong" color={tone === 'error' ? 'error' : 'text'}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      )}
      {children}
    </View>
    {trailing ??
      (props.onPress && <Icon name="chevron-right" color="outline" />)}
  </Card>
);

export default ListRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    padding: space.md,
  },
  words: { flex: 1, gap: 2 },
});
