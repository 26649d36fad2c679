import MaintenanceFormScreen from '../../screens/service/MaintenanceFormScreen';
import OdometerFormScreen from '../../screens/service/OdometerFormScreen';
import PapersScreen from '../../screens/service/PapersScreen';
import ReminderFormScreen from '../../screens/service/ReminderFormScreen';
import RemindersScreen from '../../screens/service/RemindersScreen';
import RenewalFormScreen from '../../screens/service/RenewalFormScreen';
import ServiceHistoryScreen from '../../screens/service/ServiceHistoryScreen';
import ServiceHost from '../../screens/service/ServiceHost';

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
