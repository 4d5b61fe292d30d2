export { DayPage as default } from '@/components/today/DayPage';
