export { WaitingScreen as default } from '@/components/account/WaitingScreen';
