export default {
  chunk: () => import('../chunks/ownership'),
  screens: {
    CostToOwn: { path: 'cost-to-own' },
    PriceForm: { path: 'prices/:vehicleId' },
    SaleForm: { path: 'sale/:vehicleId' },
    PastVehicles: { path: 'past-vehicles' },
    PastVehicle: { path: 'past-vehicles/:vehicleId' },
  },
};
