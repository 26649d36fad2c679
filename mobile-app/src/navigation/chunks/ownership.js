export default {
  CostToOwn: () => require('../../screens/ownership/CostToOwnScreen').default,
  PriceForm: () => require('../../screens/ownership/PriceFormScreen').default,
  SaleForm: () => require('../../screens/ownership/PriceFormScreen').default,
  PastVehicles: () => require('../../screens/ownership/PastVehiclesScreen').default,
  PastVehicle: () => require('../../screens/ownership/PastVehicleScreen').default,
};
