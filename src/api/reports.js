export { useCreateReportMutation } from './generated/reports';
