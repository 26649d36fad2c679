import ExportHost from '../../screens/transfer/ExportHost';

export default {
  chunk: () => import('../chunks/transfer'),
  Host: ExportHost,
  screens: {
    Import: { path: 'import' },
    Export: { path: 'export' },
  },
};
