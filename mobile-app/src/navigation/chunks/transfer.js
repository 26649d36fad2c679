export default {
  Import: () => require('../../screens/transfer/ImportScreen').default,
  Export: () => require('../../screens/transfer/ExportScreen').default,
};
