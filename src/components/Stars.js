import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];

const starFor = (rating, value) => {
  if (value >= rating - 0.25) {
    return 'star';
  }
  return value >= rating - 0.75 ? 'star-half-full' : 'star-outline';
};

/** Shows a rating, or with `onChange` and `label` asks for one. */
const Stars = ({ value, onChange, label, size = 16 }) => {
  const { t } = useTranslation();
  if (!onChange) {
    return (
      <Row
        accessible
        gap={0}
        role="img"
        aria-label={t('common.rating', { value: Math.round(value * 10) / 10 })}
      >
        {RATINGS.map(rating => (
          <Icon
            key={rating}
            name={starFor(rating, value)}
            size={size}
            color="star"
          />
        ))}
      </Row>
    );
  }
  return (
    <Row gap={4} role="radiogroup" aria-label={label}>
      {RATINGS.map(rating => (
        <Touchable
          key={rating}
          role="radio"
          label={t('common.stars', { count: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          style={styles.target}
        >
          <Icon name={starFor(rating, value)} size={38} color="star" />
        </Touchable>
      ))}
    </Row>
  );
};

export default Stars;

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
