export { TrackingPage as default } from '@/components/progress/TrackingPage';
