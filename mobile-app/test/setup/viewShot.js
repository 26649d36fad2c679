jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/cache/card.png') }));
