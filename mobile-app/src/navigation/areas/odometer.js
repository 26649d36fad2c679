export default {
  chunk: () => import('../chunks/odometer'),
  screens: {
    Readings: { path: 'readings/:vehicleId' },
    OdometerForm: { path: 'odometer/:vehicleId' },
    ReadingForm: { path: 'reading-form/:id' },
    MeterForm: { path: 'meter-form' },
  },
};
