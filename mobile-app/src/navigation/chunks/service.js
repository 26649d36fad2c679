export default {
  MaintenanceForm: () => require('../../screens/service/MaintenanceFormScreen').default,
  ServiceHistory: () => require('../../screens/service/ServiceHistoryScreen').default,
  Reminders: () => require('../../screens/service/RemindersScreen').default,
  ReminderForm: () => require('../../screens/service/ReminderFormScreen').default,
  Papers: () => require('../../screens/service/PapersScreen').default,
  RenewalForm: () => require('../../screens/service/RenewalFormScreen').default,
};
