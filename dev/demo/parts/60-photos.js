import { buildEntryOps } from '@pahiya/core/buildLog';
import sharp from 'sharp';
import { uploadOf } from '../../../backend/src/services/media/processImage.js';
import { uploadPhoto } from '../../../backend/src/services/media/uploadPhoto.js';
import { billPicture, roadPicture, workshopPicture } from '../pictures.js';

const ALBUMS = {
  rides: { name: 'Ghat rides', vehicle: 'bike', daysAgo: 150 },
  build: { name: 'Classic 350 build', vehicle: 'bike', daysAgo: 160 },
  drives: { name: 'Weekend drives', vehicle: 'car', daysAgo: 170 },
};

// By name: its album, days ago, whether it is shared, and how it is drawn.
const PHOTOS = {
  sharedPhoto1: ['rides', 4, true, () => roadPicture('bike', 'dawn', 1)],
  sharedPhoto2: ['build', 12, true, () => workshopPicture('bike', '#2f6f73')],
  sharedPhoto3: ['drives', 19, true, () => roadPicture('car', 'noon', 3)],
  monsoonRide: ['rides', 140, true, () => roadPicture('bike', 'monsoon', 2)],
  duskRide: ['rides', 46, false, () => roadPicture('bike', 'dusk', 4)],
  dryRide: ['rides', 75, false, () => roadPicture('bike', 'desert', 5)],
  noonRide: ['rides', 103, false, () => roadPicture('bike', 'noon', 6)],
  monsoonDrive: ['drives', 150, false, () => roadPicture('car', 'monsoon', 7)],
  duskDrive: ['drives', 61, false, () => roadPicture('car', 'dusk', 8)],
  lamp: ['build', 13, true, () => workshopPicture('bike', '#2f6f73', [140, 50])],
  seat: ['build', 68, true, () => workshopPicture('bike', '#b5563a', [70, 50])],
  guard: ['build', 155, false, () => workshopPicture('bike', '#3d4f7c')],
  alloys: [null, 90, false, () => workshopPicture('car', '#3d4f7c')],
  wheel: [null, 90, false, () => workshopPicture('car', '#3d4f7c', [145, 75])],
  auto: [null, 30, false, () => roadPicture('autoRickshaw', 'desert', 9)],
  bill: [null, 12, false, () => billPicture('DEMO AUTO PARTS', Object.entries({ 'LED headlamp': 2900, Fitting: 300 }))],
};

const BUILD_LOG = [
  {
    vehicle: 'bike',
    daysAgo: 12,
    photos: ['sharedPhoto2', 'lamp'],
    receipt: 'bill',
    set: { title: 'LED headlamp', part: '7-inch LED headlamp', costInr: 3200 },
    notes: 'Aimed a little low so that it dazzles no one. The ghat is much easier before sunrise.',
  },
  {
    vehicle: 'bike',
    daysAgo: 68,
    photos: ['seat'],
    set: { title: 'Touring seat', part: 'Gel touring seat', costInr: 2400 },
    notes: 'Three hours without a stop, and no complaints from the pillion.',
  },
  {
    vehicle: 'bike',
    daysAgo: 155,
    photos: ['guard'],
    set: { title: 'Crash guard', part: 'Steel leg guard', costInr: 2850 },
  },
  { vehicle: 'car', daysAgo: 90, photos: ['alloys', 'wheel'], set: { title: 'Wheels repainted', costInr: 4800 } },
];

export default async function addPhotos(ctx, demo) {
  const photoId = (name) => demo.idOf(name.startsWith('shared') ? name : `photo/${name}`);
  const albumId = (name) => name && demo.idOf(`album/${name}`);

  for (const [key, { name, vehicle, daysAgo }] of Object.entries(ALBUMS)) {
    const set = { name, vehicleId: demo.vehicles[vehicle].id, createdAt: demo.momentAgo(daysAgo) };
    await demo.save([{ type: 'album', id: albumId(key), set }]);
  }

  async function addPhoto([name, [album, daysAgo, isShared, draw]]) {
    const bytes = await draw();
    const { width, height } = await sharp(bytes).metadata();
    const set = { albumId: albumId(album), width, height, isShared, createdAt: demo.momentAgo(daysAgo) };
    await demo.save([{ type: 'photo', id: photoId(name), set }]);
    await uploadPhoto(ctx, demo.owner, uploadOf(bytes), { id: photoId(name) });
  }
  await Promise.all(Object.entries(PHOTOS).map(addPhoto));

  for (const { vehicle, daysAgo, photos, receipt, notes, set } of BUILD_LOG) {
    const id = demo.idOf(`build/${set.title}`);
    const fields = {
      ...set,
      notes,
      vehicleId: demo.vehicles[vehicle].id,
      date: demo.dayAgo(daysAgo),
      photoIds: photos.map(photoId),
    };
    const ops = buildEntryOps({}, { id, set: fields, logAsExpense: true });
    await demo.save(ops);
    if (receipt) await demo.save([{ type: 'expense', id: ops.at(-1).id, set: { receiptPhotoId: photoId(receipt) } }]);
  }
  await demo.save([{ type: 'vehicle', id: demo.vehicles.bike.id, set: { coverPhotoId: photoId('monsoonRide') } }]);
}
