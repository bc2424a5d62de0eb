export { DataExportScreen as default } from '../../../components/reports/DataExportScreen';
