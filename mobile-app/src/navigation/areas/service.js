import MaintenanceFormScreen from '../../screens/maintenance/MaintenanceFormScreen';
import OdometerFormScreen from '../../screens/maintenance/OdometerFormScreen';
import ServiceHistoryScreen from '../../screens/maintenance/ServiceHistoryScreen';
import PapersScreen from '../../screens/reminders/PapersScreen';
import ReminderFormScreen from '../../screens/reminders/ReminderFormScreen';
import RemindersScreen from '../../screens/reminders/RemindersScreen';
import RenewalFormScreen from '../../screens/reminders/RenewalFormScreen';
import ServiceHost from '../../screens/reminders/ServiceHost';

export default {
  Host: ServiceHost,
  screens: {
    MaintenanceForm: { component: MaintenanceFormScreen, path: 'service-form' },
    ServiceHistory: { component: ServiceHistoryScreen, path: 'service-history/:vehicleId' },
    OdometerForm: { component: OdometerFormScreen, path: 'odometer/:vehicleId' },
    Reminders: { component: RemindersScreen, path: 'reminders' },
    ReminderForm: { component: ReminderFormScreen, path: 'reminder-form' },
    Papers: { component: PapersScreen, path: 'papers' },
    RenewalForm: { component: RenewalFormScreen, path: 'renewal/:id' },
  },
};
