export { ExportScreen as default } from '../../../components/reports/ExportScreen';
