export { GroceryPage as default } from '@/components/grocery/GroceryPage';
