// A browser does not tell which units and clock the phone is set to.
export default {
  languages: () => navigator.languages,
  usesMiles: () => false,
  uses24HourClock: () => false,
};
