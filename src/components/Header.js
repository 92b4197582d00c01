import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, space } from '../theme';
import HeaderGround from './HeaderGround';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

// The header stays on screen, so its text grows less than the page's.
const MAX_TEXT_SCALE = 1.4;

/**
 * Shows Back on any screen but its stack's first; `onBack` replaces what that does.
 * `actions` are IconButton props. `onTitlePress` makes the title a picker named `titleLabel`.
 */
const Header = ({
  eyebrow,
  title,
  onBack,
  actions = [],
  onTitlePress,
  titleLabel,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0].key === key);
  const goBack = onBack ?? (isFirst ? undefined : () => navigation.goBack());

  const titles = (
    <>
      {Boolean(eyebrow) && (
        <Text
          variant="label"
          color="onHeaderMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {eyebrow}
        </Text>
      )}
      <Row gap={space.xs}>
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={onTitlePress ? 1 : 2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" color="highlight" />}
      </Row>
    </>
  );

  return (
    <HeaderGround>
      <Row gap={space.md}>
        {goBack && (
          <IconButton
            kind="glass"
            icon="arrow-left"
            label={t('common.back')}
            onPress={goBack}
          />
        )}
        {onTitlePress ? (
          <Touchable
            label={titleLabel}
            onPress={onTitlePress}
            style={styles.titles}
          >
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions.map(action => (
          <IconButton key={action.icon} kind="glass" {...action} />
        ))}
      </Row>
      {children}
    </HeaderGround>
  );
};

export default Header;

const styles = StyleSheet.create({
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  title: { flexShrink: 1 },
});
