import { StyleSheet } from 'react-native';
import Button from '../Button';
import Row from '../Row';

/** A footer's `main` button with the way out at its `side`. Both are Button props. */
const ActionPair = ({ side, main }) => (
  <Row wrap style={styles.pair}>
    <Button small kind="caution" style={styles.side} {...side} />
    <Button style={styles.main} {...main} />
  </Row>
);

export default ActionPair;

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  side: { flexGrow: 1 },
  main: { flexGrow: 4 },
});
