// Model-compiled names of three-wheelers, the best-known first. Other spellings follow a "|".
export default {
  Bajaj: 'RE, Maxima, Maxima Z, Maxima C, Maxima X Wide, RE E-Tec, GoGo',
  Piaggio: 'Ape, Ape City, Ape City Plus, Ape Auto, Ape Xtra, Ape NXT Plus, Ape E-City, Ape E-Xtra',
  TVS: 'King, King Deluxe, King Duramax, King Kargo, King EV Max',
  Mahindra: 'Alfa, Alfa Plus, Treo, Treo Plus, Treo Yaari, Treo Zor, e-Alfa Mini, e-Alfa Super, Zor Grand, Champion',
  Atul: 'Gem, Gemini, Rik, Shakti, Smart, Elite',
  'YC Electric': 'Yatri, Yatri Super, Yatri Deluxe',
  Mayuri: 'Deluxe, Pro',
  'Kinetic Green': 'Safar Smart',
  Lohia: 'Narain, Humsafar',
  Montra: 'Super Auto',
  Euler: 'HiLoad',
  'Omega Seiki': 'Rage Plus, Stream',
  Altigreen: 'neEV',
  'Scooters India': 'Vikram',
  Force: 'Minidor',
};
