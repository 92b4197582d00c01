import { useLayoutEffect, useRef, useState } from 'react';
import PlatformSheet from './PlatformSheet';

/**
 * A bottom sheet with a `title`, scrolling children and a fixed `footer`.
 * `onClose` runs once it has left the screen, whoever closed it.
 */
const Sheet = ({ visible, onClose, ...props }) => {
  const [isMounted, setMounted] = useState(visible);
  if (visible && !isMounted) {
    setMounted(true);
  }

  // The library keeps the first callback that it was given.
  const latestOnClose = useRef(onClose);
  useLayoutEffect(() => {
    latestOnClose.current = onClose;
  });
  const finish = () => {
    setMounted(false);
    latestOnClose.current();
  };

  return isMounted ? (
    <PlatformSheet visible={visible} onHidden={finish} {...props} />
  ) : null;
};

export default Sheet;
