import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components';

/** Draws the result of `deliveryOf`. */
const DeliveryLine = ({ delivery: { text, icon, color }, style }) => (
  <Row style={style}>
    <Icon name={icon} size={18} color={color} />
    <Text variant="label" color={color} style={styles.text}>
      {text}
    </Text>
  </Row>
);

export default DeliveryLine;

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
