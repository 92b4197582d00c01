import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  Modal,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme';
import IconButton from './IconButton';
import Text from './Text';
import { MAX_ZOOM, panned, UNZOOMED, zoomed } from './zoom';

const BUTTON_STEP = 1.6;
const DOUBLE_TAP_ZOOM = 3;

const Stage = ({ source, label, onClose }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const [view, setView] = useState(UNZOOMED);
  const zoomBy = (factor, focus) =>
    setView(now => zoomed(now, frame, factor, focus));

  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoomBy(scaleChange, { x: focalX, y: focalY }),
  });
  const pan = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setView(now => panned(now, frame, changeX, changeY)),
  });
  const doubleTap = useTapGesture({
    disableReanimated: true,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) =>
      view.scale > 1 ? setView(UNZOOMED) : zoomBy(DOUBLE_TAP_ZOOM, { x, y }),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = [
    { translateX: view.x },
    { translateY: view.y },
    { scale: view.scale },
  ];

  // On Android a modal is outside the app's gesture root, so it needs its own.
  return (
    <GestureHandlerRootView style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <View style={[styles.picture, { transform }]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={source}
              resizeMode="contain"
              resizeMethod="none"
              style={styles.fill}
            />
          </View>
        </View>
      </GestureDetector>
      <View
        style={[styles.bar, styles.titleBar, { top: insets.top + space.md }]}
      >
        <Text
          variant="strong"
          color="onHeader"
          numberOfLines={2}
          style={styles.fill}
        >
          {label}
        </Text>
        <IconButton
          kind="glass"
          icon="close"
          label={t('device.zoom.close')}
          onPress={onClose}
        />
      </View>
      <View style={[styles.bar, { bottom: insets.bottom + space.xl }]}>
        <IconButton
          kind="glass"
          icon="minus"
          label={t('device.zoom.out')}
          disabled={view.scale === 1}
          onPress={() => zoomBy(1 / BUTTON_STEP)}
        />
        <IconButton
          kind="glass"
          icon="plus"
          label={t('device.zoom.in')}
          disabled={view.scale === MAX_ZOOM}
          onPress={() => zoomBy(BUTTON_STEP)}
        />
      </View>
    </GestureHandlerRootView>
  );
};

/** Shows an Image `source` full screen, for as long as there is one. */
const ZoomViewer = ({ source, label, onClose }) =>
  source ? (
    <Modal
      visible
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <Stage source={source} label={label} onClose={onClose} />
    </Modal>
  ) : null;

export default ZoomViewer;

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  fill: { flex: 1 },
  picture: { flex: 1, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: '#1A1A1AE6',
  },
  titleBar: { left: space.md, right: space.md, paddingLeft: space.lg },
});
