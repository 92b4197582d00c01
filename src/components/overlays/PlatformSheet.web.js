import { Suspense, lazy } from 'react';

// The sheet brings the animation and gesture libraries, which no first screen needs.
const SheetPanel = lazy(() => import('./SheetPanel'));

const PlatformSheet = ({ children, ...props }) => {
  // The library passes no label to its modal.
  const nameDialog = marker => {
    marker?.closest('[aria-modal]').setAttribute('aria-label', props.title);
  };
  return (
    <Suspense>
      <SheetPanel {...props}>
        <span hidden ref={nameDialog} />
        {children}
      </SheetPanel>
    </Suspense>
  );
};

export default PlatformSheet;
