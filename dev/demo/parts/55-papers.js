import { copyOps, paperOps, papersIn } from '@pahiya/core/papers';
import { formatPlate, vehicleName } from '@pahiya/core/vehicles';
import { tablesOf } from '../../../backend/src/services/export/pages.js';
import { uploadOf } from '../../../backend/src/services/media/processImage.js';
import { uploadCopy } from '../../../backend/src/services/papers.js';
import { cardPicture, pdfOf } from '../documents.js';

const SAMPLE = 'A sample, not a real document';

/** The car's RC and policy, and the owner's licence, each with its copy. */
export default async function addPapers(ctx, demo) {
  const vehicle = await ctx.db.vehicle.findUnique({ where: { id: demo.vehicles.car.id } });
  const about = [formatPlate(vehicle.plate), vehicleName(vehicle), SAMPLE];
  const find = async (type, vehicleId) =>
    papersIn(await tablesOf(ctx, demo.owner.id, ['reminder', 'paper', 'licence'])).find(
      (paper) => paper.type === type && paper.vehicleId === vehicleId,
    ) ?? { id: demo.idOf(`paper/${type}`), type, vehicleId };

  async function add(type, vehicleId, values, { format, bytes }) {
    const paper = await find(type, vehicleId);
    await demo.save(paperOps(paper, { ...paper, ...values }, { vehicle, newId: () => demo.idOf(`expiry/${type}`) }));
    const ops = copyOps(await find(type, vehicleId), { id: demo.idOf(`copy/${type}`), format });
    await demo.save(ops);
    await uploadCopy(ctx, demo.owner, ops.at(-1), uploadOf(bytes));
  }

  await add(
    'registration',
    vehicle.id,
    { validUntil: demo.dayAgo(-2900), issuer: 'RTO Pune' },
    { format: 'jpg', bytes: await cardPicture(['Certificate of registration', ...about], '#2f6f73') },
  );
  await add(
    'insurance',
    vehicle.id,
    { number: '0000 1234', issuer: 'Demo General Insurance', helpline: '1800 000 0000' },
    { format: 'pdf', bytes: pdfOf(['Motor insurance policy 0000 1234', ...about]) },
  );
  await add(
    'licence',
    null,
    { validUntil: demo.dayAgo(-5200), number: 'MH12 0000 0001234' },
    { format: 'jpg', bytes: await cardPicture(['Driving licence', 'MH12 0000 0001234', SAMPLE], '#3d4f7c') },
  );
}
