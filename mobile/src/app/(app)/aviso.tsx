export { DisclaimerScreen as default } from '@/components/more/DisclaimerScreen';
