import { lazy } from 'react';

// A browser loads the gesture library only once a picture is enlarged.
export default lazy(() => import('./ZoomViewer'));
