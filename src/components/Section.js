import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Button from './Button';
import Row from './Row';
import Text from './Text';

/** A heading over its children, with an optional `action: { label, onPress }`. */
const Section = ({ title, action, style, children }) => (
  <View style={[styles.section, style]}>
    <Row spread>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button kind="quiet" small {...action} />}
    </Row>
    {children}
  </View>
);

export default Section;

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  title: { flex: 1 },
});
