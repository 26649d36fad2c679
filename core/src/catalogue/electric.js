const MAKES = `Ola, Ather, Vida, Ampere, Hero Electric, Okinawa, Revolt, River, Ultraviolette, YC Electric, Mayuri,
  Kinetic Green, Montra, Euler, Omega Seiki, Altigreen, BYD, VinFast, Tesla`.split(/,\s+/);

const MODELS =
  `iQube, Orbiter, QC1, GoGo, Zor Grand, Narain, Kona, Ioniq 5, XUV400, BE 6, e2o, EV6, EV9, Windsor, Comet,
  Cyberster, M9, eC3, EQB, EQS, iX, iX1, i4, C40, Taycan`.split(/,\s+/);

const TELLING_WORDS = /\b(e|EV|XEV|Electric|Treo)\b(?!-Class)/i;

/** Whether a listed model has only ever been sold as electric. */
export const isElectricOnly = ({ make, model }) =>
  MAKES.includes(make) || MODELS.includes(model) || TELLING_WORDS.test(model);
