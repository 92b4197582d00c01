export { default as DriverTabs } from './DriverTabs';
export { default as ReviewerTabs } from './ReviewerTabs';
