import ServiceHost from '../../screens/service/ServiceHost';

export default {
  chunk: () => import('../chunks/service'),
  Host: ServiceHost,
  screens: {
    MaintenanceForm: { path: 'service-form' },
    ServiceHistory: { path: 'service-history/:vehicleId' },
    Reminders: { path: 'reminders' },
    ReminderForm: { path: 'reminder-form' },
  },
};
