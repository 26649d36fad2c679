export default {
  MaintenanceForm: () => require('../../screens/service/MaintenanceFormScreen').default,
  ServiceHistory: () => require('../../screens/service/ServiceHistoryScreen').default,
  Reminders: () => require('../../screens/service/RemindersScreen').default,
  ReminderForm: () => require('../../screens/service/ReminderFormScreen').default,
};
