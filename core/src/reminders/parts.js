// A vehicle's record does not say whether it is a scooter or has a radiator, so two-wheelers are told by name. The
// lists are model-compiled. A bike that is on neither is taken for an air-cooled motorcycle, or if electric, a scooter.

const SCOOTERS = `activa access alpha avenis aviator aerox burgman chetak cliq destini dio duet duro eterno fascino grazia
  gusto jupiter maestro navi ntorq pleasure ray rayzr rodeo scooty sr sxr swish vespa wego xoom zest`;

const ELECTRIC_MOTORCYCLES = 'aera ferrato kratos matter oben raptee revolt roadster tork ultraviolette';

const LIQUID_COOLED = `aerox bmw bsa cb300r cbr dominar ducati guerrilla hayabusa himalayan-450 husqvarna jawa ktm mojo mt-03
  mt-15 ninja ns-200 ns-400z r15 r15m r15s r3 rr-310 rs-200 rs-457 rtr-310 triumph trk versys xmr xpulse-210 xsr xtreme-250r
  yezdi z650 z900`;

/** A test for any of some names, as a whole word of a vehicle's make or model. A hyphen may be a space, or left out. */
function namedAmong(names) {
  const pattern = new RegExp(`\\b(${names.split(/\s+/).join('|').replace(/-/g, '[- ]?')})(?![a-z])`, 'i');
  return ({ make, model }) => pattern.test(`${make} ${model}`);
}

const isScooter = namedAmong(SCOOTERS);
const isElectricMotorcycle = namedAmong(ELECTRIC_MOTORCYCLES);
const isLiquidCooled = namedAmong(LIQUID_COOLED);

/** A vehicle's type, with a two-wheeler told further as a 'scooter', an 'electricBike' or a petrol 'bike'. */
export function bodyOf(vehicle) {
  if (vehicle.type !== 'bike') return vehicle.type;
  if (vehicle.fuelType === 'electric') return isElectricMotorcycle(vehicle) ? 'electricBike' : 'scooter';
  return isScooter(vehicle) ? 'scooter' : 'bike';
}

export const hasChain = (vehicle) => bodyOf(vehicle) === 'bike';

export const hasCoolant = (vehicle) => vehicle.type === 'car' || (vehicle.type === 'bike' && isLiquidCooled(vehicle));
