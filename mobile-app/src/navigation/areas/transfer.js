import ExportHost from '../../screens/transfer/ExportHost';
import ExportScreen from '../../screens/transfer/ExportScreen';
import ImportScreen from '../../screens/transfer/ImportScreen';

export default {
  Host: ExportHost,
  screens: {
    Import: { component: ImportScreen, path: 'import' },
    Export: { component: ExportScreen, path: 'export' },
  },
};
