import { HISTORY_DAYS } from '../index.js';

const GARAGE = {
  car: {
    kmPerDay: 28,
    set: { type: 'car', make: 'Maruti Suzuki', model: 'Swift', variant: 'VXi', fuelType: 'petrol', year: 2019 },
    figures: { plate: 'MH12AB1234', odometerKm: 41_200, mileageKmpl: 18, bhp: 82, torqueNm: 113 },
  },
  bike: {
    kmPerDay: 22,
    set: { type: 'bike', make: 'Royal Enfield', model: 'Classic 350', fuelType: 'petrol', year: 2022, isPublic: true },
    figures: { plate: 'MH14KT0350', odometerKm: 8400, mileageKmpl: 35, bhp: 20.2, torqueNm: 27 },
  },
  auto: {
    kmPerDay: 85,
    set: { type: 'autoRickshaw', make: 'Bajaj', model: 'RE', fuelType: 'cng', year: 2021 },
    figures: { plate: 'MH12QR0456', odometerKm: 96_500, mileageKmpl: 38 },
  },
};

/** Adds `demo.vehicles.car`, `.bike` and `.auto`, each with `odometerAgo(days)` so that all readings agree. */
export default async function addVehicles(ctx, demo) {
  demo.vehicles = {};
  for (const [index, [name, { kmPerDay, set, figures }]] of Object.entries(GARAGE).entries()) {
    const id = demo.idOf(name);
    const createdAt = demo.momentAgo(HISTORY_DAYS, `06:0${index}`);
    await demo.save([{ type: 'vehicle', id, set: { ...set, ...figures, createdAt, odometerAt: createdAt } }]);
    const odometerAgo = (days) => figures.odometerKm + (HISTORY_DAYS - days) * kmPerDay;
    await demo.save(
      [150, 100, 50].map((days) => ({
        type: 'reading',
        id: demo.idOf(`reading/${name}/${days}`),
        set: { vehicleId: id, odometerKm: odometerAgo(days), odometerAt: demo.momentAgo(days) },
      })),
    );
    demo.vehicles[name] = { id, ...set, ...figures, odometerAgo };
  }
}
