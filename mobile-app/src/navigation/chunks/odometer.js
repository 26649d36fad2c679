export default {
  Readings: () => require('../../screens/odometer/ReadingsScreen').default,
  OdometerForm: () => require('../../screens/odometer/OdometerFormScreen').default,
  ReadingForm: () => require('../../screens/odometer/ReadingFormScreen').default,
  MeterForm: () => require('../../screens/odometer/MeterFormScreen').default,
};
