import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { COLUMN_WIDTH, radius, space, usePalette } from '../../theme';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';

// The backdrop repeats the Close button, so assistive technology skips it.
const BACKDROP = { accessible: false, tabIndex: -1 };

const SheetPanel = ({ visible, title, footer, onHidden, children }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const sheet = useRef();

  useEffect(() => {
    if (visible) {
      sheet.current.show();
    } else {
      sheet.current.hide();
    }
  }, [visible]);

  return (
    <ActionSheet
      ref={sheet}
      onClose={onHidden}
      defaultOverlayOpacity={0.5}
      overdrawEnabled={false}
      disableElevation
      backdropProps={BACKDROP}
      containerStyle={{
        ...styles.sheet,
        backgroundColor: palette.page,
        borderColor: palette.border,
      }}
    >
      <Row style={styles.heading}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => sheet.current.hide()}
        />
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
};

export default SheetPanel;

const styles = StyleSheet.create({
  sheet: {
    maxWidth: COLUMN_WIDTH,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.footer,
    borderTopRightRadius: radius.footer,
  },
  heading: { paddingTop: space.xl, paddingHorizontal: space.xl },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.md, padding: space.xl, paddingTop: space.md },
  footer: { gap: space.sm, padding: space.xl, paddingTop: 0 },
});
