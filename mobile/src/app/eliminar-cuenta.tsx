export { DeletionPage as default } from '@/components/privacy/DeletionPage';
