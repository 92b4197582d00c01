import { lazy } from 'react';

// A customer's browser never runs the staff's screens.
export const DriverTabs = lazy(() => import('./DriverTabs'));
export const ReviewerTabs = lazy(() => import('./ReviewerTabs'));
