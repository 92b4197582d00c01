import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { usePrivateImage } from '../hooks/privateImage';
import { radius, space, usePalette } from '../theme';
import Icon from './Icon';
import ZoomViewer from './PlatformZoomViewer';
import Text from './Text';
import Touchable from './Touchable';

/**
 * The server's private image at `path`, or a `uri` already on the phone, named
 * by `label`. A press opens it full screen, or loads it again after a failure.
 */
const PrivatePhoto = ({ path, uri, label, height = 200, style }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const image = usePrivateImage(uri ? null : path);
  const [isZoomed, setZoomed] = useState(false);
  const source = { uri: uri ?? image.data };
  const frame = [
    styles.frame,
    { minHeight: height, backgroundColor: palette.tint },
    style,
  ];

  if (!source.uri && image.isError) {
    return (
      <Touchable
        label={t('device.photo.reload', { label })}
        onPress={() => image.refetch()}
        style={frame}
      >
        <Icon name="image-refresh-outline" color="primary" />
        <Text variant="label" color="primary" center>
          {t('device.photo.failed')}
        </Text>
      </Touchable>
    );
  }
  if (!source.uri) {
    return (
      <View style={frame}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.primary}
        />
      </View>
    );
  }
  return (
    <>
      <Touchable
        label={t('device.photo.enlarge', { label })}
        onPress={() => setZoomed(true)}
        style={frame}
      >
        <Image
          source={source}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.lens, { backgroundColor: palette.surface }]}>
          <Icon name="magnify-plus-outline" size={18} color="primary" />
        </View>
      </Touchable>
      {isZoomed && (
        <Suspense>
          <ZoomViewer
            source={source}
            label={label}
            onClose={() => setZoomed(false)}
          />
        </Suspense>
      )}
    </>
  );
};

export default PrivatePhoto;

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  lens: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: 6,
    borderRadius: radius.pill,
  },
});
