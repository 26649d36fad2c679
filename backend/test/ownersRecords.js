import { addRecordedTrip, driveThrough, HOME } from '../../test/support/community.js';
import { addPapers } from '../../test/support/papers.js';
import { addPhoto } from '../../test/support/photos.js';

/** One record of each type, with something planted in whatever is private. */
export async function addRecords(owner) {
  const vehicle = await owner.add('vehicle', { isPublic: true, plate: 'KA05ZZ4821', odometerKm: 7_654_321 });
  const privateVehicle = await owner.add('vehicle', { model: 'SECRET model' });
  const [photo, vehicleId] = [await addPhoto(owner), vehicle.id];
  await owner.patch(`/vehicles/${vehicleId}`, { coverPhotoId: photo.id }).expect(200);
  const trip = await addRecordedTrip(owner, privateVehicle.id, driveThrough([0, 0], [10, 0], [10, 10]));
  await owner.add('buildEntry', { vehicleId: privateVehicle.id, title: 'SECRET build' });
  const repeatingCost = await owner.add('repeatingCost', { vehicleId, note: 'SECRET loan' });
  return {
    vehicle,
    privateVehicle,
    photo,
    trip,
    tour: await owner.add('tour', { title: 'SECRET tour' }),
    tripBill: await owner.add('tripBill', { tripId: trip.id, note: 'SECRET hotel' }),
    savedPlace: await owner.add('savedPlace', { tripId: trip.id, name: 'SECRET door', ...HOME }),
    buildEntry: await owner.add('buildEntry', { vehicleId, costInr: 91_827.36, photoIds: [photo.id] }),
    expense: await owner.add('expense', { vehicleId, amountInr: 91_827.36, note: 'SECRET note' }),
    reading: await owner.add('reading', { vehicleId, odometerKm: 7_654_321 }),
    freeCharge: await owner.add('freeCharge', { vehicleId, note: 'SECRET charger' }),
    ownership: await owner.add('ownership', { vehicleId, purchaseInr: 91_827.36 }),
    earning: await owner.add('earning', { vehicleId, note: 'SECRET fare' }),
    fixedPayment: await owner.add('fixedPayment', { vehicleId, note: 'SECRET rent' }),
    repeatingCost,
    paymentChange: await owner.add('paymentChange', { repeatingCostId: repeatingCost.id }),
    maintenanceEvent: await owner.add('maintenanceEvent', { vehicleId, workshop: 'SECRET workshop' }),
    reminder: await owner.add('reminder', { vehicleId }),
    ...(await addPapers(owner, vehicleId)),
    album: await owner.add('album', { name: 'SECRET album' }),
  };
}

/** A vehicle that the owner shares, with what its members see and what stays the owner's own. */
export async function addFamilyCar(owner, { photo }) {
  const vehicle = await owner.add('vehicle', { variant: 'FAMILY', coverPhotoId: photo.id });
  const vehicleId = vehicle.id;
  const add = async (type, fields) => ({ [type]: await owner.add(type, { vehicleId, ...fields }) });
  const trip = await addRecordedTrip(owner, vehicleId, driveThrough([0, 0], [10, 0], [10, 10]));
  const { paper, paperCopy } = await addPapers(owner, vehicleId, 'FAMILY');
  const shared = {
    vehicle,
    paper,
    paperCopy,
    ...(await add('expense', { note: 'FAMILY', tripId: trip.id, receiptPhotoId: photo.id })),
    ...(await add('reading')),
    ...(await add('freeCharge', { note: 'FAMILY' })),
    ...(await add('maintenanceEvent', { notes: 'FAMILY' })),
    ...(await add('buildEntry', { title: 'FAMILY' })),
    ...(await add('reminder', { title: 'FAMILY' })),
  };
  const own = {
    trip,
    savedPlace: await owner.add('savedPlace', { tripId: trip.id, name: 'SECRET door', ...HOME }),
    tripBill: await owner.add('tripBill', { tripId: trip.id, note: 'SECRET' }),
    ...(await add('album', { name: 'SECRET' })),
    ...(await add('earning', { note: 'SECRET' })),
    ...(await add('fixedPayment', { note: 'SECRET' })),
    ...(await add('repeatingCost', { note: 'SECRET' })),
    ...(await add('ownership', { purchaseInr: 91_827.36 })),
  };
  return { vehicleId, shared, all: { ...shared, ...own } };
}
