export default {
  VehicleForm: () => require('../../screens/garage/VehicleFormScreen').default,
  VehicleDetail: () => require('../../screens/garage/VehicleDetailScreen').default,
  Sync: () => require('../../screens/sync/SyncScreen').default,
};
