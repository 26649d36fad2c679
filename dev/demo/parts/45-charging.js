import { amountFor, expenseOps } from '@pahiya/core/expenses';

const OWNED_DAYS = 60;
const DAYS_A_CHARGE = 3;
const KM_A_CHARGE = 78;
const FIRST_KM = 2100;
const PLACES = ['home', 'home', 'free', 'home', 'public'];
const RATES = { home: 8, public: 22 };

/** An electric scooter that is charged mostly at home, at times free at work, and at times on the road. */
export default async function addCharging(ctx, demo) {
  const vehicleId = demo.idOf('scooter');
  const boughtAt = demo.momentAgo(OWNED_DAYS);
  const scooter = {
    type: 'bike',
    make: 'Ather',
    model: 'Rizta',
    fuelType: 'electric',
    plate: 'MH12EV0789',
    year: 2024,
  };
  const figures = { mileageKmpl: 30, odometerKm: FIRST_KM, odometerAt: boughtAt, createdAt: boughtAt };
  await demo.save([{ type: 'vehicle', id: vehicleId, set: { ...scooter, ...figures } }]);

  const charges = Array.from({ length: OWNED_DAYS / DAYS_A_CHARGE }, (_, index) => {
    const daysAgo = OWNED_DAYS - (index + 1) * DAYS_A_CHARGE;
    const createdAt = demo.momentAgo(daysAgo, '07:00');
    const chargePlace = PLACES[index % PLACES.length];
    const quantity = [2.5, 2.6, 2.7][index % 3];
    return expenseOps(demo.idOf(`charge/${index}`), {
      vehicleId,
      category: 'fuel',
      fuelType: 'electric',
      chargePlace,
      quantity,
      pricePerUnit: RATES[chargePlace],
      amountInr: amountFor(quantity, RATES[chargePlace]),
      fullTank: true,
      date: demo.dayAgo(daysAgo),
      odometerKm: FIRST_KM + (index + 1) * KM_A_CHARGE,
      odometerAt: createdAt,
      createdAt,
    });
  });
  await demo.save(charges.flat());
}
