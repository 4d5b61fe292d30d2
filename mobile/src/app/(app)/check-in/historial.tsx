export { CheckInHistory as default } from '@/components/checkIn/CheckInHistory';
