// The made-up people, communities and posts of the demo. `owner` is the demo account itself.

export const PEOPLE = {
  rider: {
    displayName: 'Rider (demo)',
    vehicle: {
      type: 'bike',
      make: 'Royal Enfield',
      model: 'Himalayan',
      fuelType: 'petrol',
      year: 2023,
      bhp: 24.3,
      torqueNm: 32,
    },
    build: { title: 'Panniers and a taller screen', notes: 'Much less wind on the highway.' },
  },
  driver: {
    displayName: 'Auto driver (demo)',
    vehicle: { type: 'autoRickshaw', make: 'Bajaj', model: 'RE', fuelType: 'cng', year: 2020, mileageKmpl: 36 },
    build: { title: 'New hood and seat covers' },
  },
  tourer: {
    displayName: 'Tourer (demo)',
    vehicle: { type: 'car', make: 'Tata', model: 'Nexon', fuelType: 'diesel', year: 2022 },
  },
  spammer: { displayName: 'Spammer (demo)' },
};

/** The first of each one's members is its owner. */
export const COMMUNITIES = {
  riders: {
    name: 'Demo Pune Riders',
    vehicleType: 'bike',
    members: 'owner rider tourer driver spammer',
    description: 'Sunday rides, road reports and good mechanics around Pune.',
    rules: '1. Helmets on, always.\n2. No speed boasts.\n3. No adverts.',
  },
  autos: {
    name: 'Demo Auto Owners',
    vehicleType: 'autoRickshaw',
    members: 'driver owner',
    description: 'Permits, CNG queues and keeping three wheels earning.',
  },
  swifts: {
    name: 'Demo Swift Club',
    make: 'Maruti Suzuki',
    model: 'Swift',
    members: 'tourer rider',
    description: 'Service costs, mileage and tidy mods.',
  },
  trips: {
    name: 'Demo Road Trips',
    members: 'tourer rider driver',
    description: 'Routes and dhabas, on any number of wheels.',
  },
};

/** Each is `hours` old. A comment is its author, its text and whoever reported it. `replies` answer the last. */
export const postsFor = ({ idOf }) => [
  {
    by: 'owner',
    to: 'riders',
    hours: 4200,
    isPinned: true,
    text: 'Welcome! Say hello, and tell us what you ride.',
    likedBy: 'rider tourer',
  },
  { by: 'tourer', to: 'swifts', hours: 2900, text: 'What are you all paying for the 40,000 km service?' },
  {
    by: 'driver',
    to: 'autos',
    hours: 1700,
    text: 'Book the fitness test a month early. The slots go quickly.',
    likedBy: 'owner',
  },
  { by: 'tourer', to: 'trips', hours: 800, text: 'The coast road is slower than the highway, and twice as good.' },
  {
    by: 'spammer',
    to: 'riders',
    hours: 300,
    text: 'Sample advert: insurance at half price!',
    reportedBy: 'rider',
    removedFor: 'No adverts (rule 3)',
  },
  {
    by: 'owner',
    hours: 70,
    kind: 'build',
    text: 'A few pictures from the garage. Slowly getting there.',
    vehicleId: idOf('bike'),
    photoIds: [idOf('sharedPhoto2'), idOf('sharedPhoto3')],
    likedBy: 'rider driver',
  },
  {
    by: 'spammer',
    to: 'riders',
    hours: 30,
    text: 'Sample advert: the cheapest parts in town, today only!',
    reportedBy: 'rider tourer driver',
  },
  {
    by: 'rider',
    to: 'riders',
    hours: 26,
    text: 'How often do you clean and lube the chain?',
    likedBy: 'tourer',
    comments: [
      ['owner', 'Every 500 km, and after any ride in the rain.'],
      ['spammer', 'Sample bad advice: do it with the engine running.', 'rider'],
    ],
  },
  {
    by: 'owner',
    to: 'riders',
    hours: 22,
    text: 'Washed and ready for Sunday.',
    photoIds: [idOf('sharedPhoto1')],
    likedBy: 'rider',
  },
  {
    by: 'driver',
    to: 'autos',
    hours: 5,
    kind: 'build',
    text: 'New hood and seat covers. Passengers have noticed.',
    vehicleId: idOf('driverVehicle'),
    likedBy: 'owner rider tourer',
    comments: [['owner', 'Looks sharp. Which shop?']],
  },
  {
    by: 'owner',
    to: 'riders',
    hours: 2,
    kind: 'tripStory',
    text: 'Left early to beat the trucks. Fog all the way up, and worth it.',
    tripId: idOf('storyTrip'),
    vehicleId: idOf('bike'),
    likedBy: 'rider driver tourer',
    comments: [['rider', 'How is the road after the rains?']],
    replies: [
      ['owner', 'Fine, apart from the last few bends.'],
      ['rider', 'बढ़िया, Sunday को चलते हैं।'],
    ],
  },
];
