export { ReportForm as default } from '@/components/reports/ReportForm';
