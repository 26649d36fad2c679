jest.mock('expo-notifications', () => require('../support/notificationCentre').expoNotifications);

beforeEach(() => require('../support/notificationCentre').centre.reset());
