export const withSimulatedDrive = (location) => location;
