import { transaction } from '../../database.js';
import { logAction } from '../moderation/actionLog.js';
import { spend } from '../rateLimit.js';
import { communityRow, foundCommunity } from './communities.js';
import { LIMITS } from './limits.js';
import { requireHandle } from './people.js';

const TYPES = {
  car: { name: 'Car owners', description: 'For everyone who drives a car.\nकार चलाने वाले सभी लोगों के लिए।' },
  bike: {
    name: 'Bike and scooter riders',
    description: 'For everyone on two wheels.\nबाइक और स्कूटर चलाने वाले सभी लोगों के लिए।',
  },
  autoRickshaw: {
    name: 'Auto-rickshaw drivers',
    description: 'For everyone who drives an auto or an e-rickshaw.\nऑटो और ई-रिक्शा चलाने वाले सभी लोगों के लिए।',
  },
};

// Each model with its name in Hindi, by which its community is found too.
const MODELS = {
  'Maruti Suzuki': {
    Swift: 'स्विफ़्ट',
    'Wagon R': 'वैगन आर',
    Dzire: 'डिज़ायर',
    Baleno: 'बलेनो',
    Alto: 'ऑल्टो',
    Brezza: 'ब्रेज़ा',
    Ertiga: 'अर्टिगा',
  },
  Hyundai: { Creta: 'क्रेटा', i20: 'आई20' },
  Tata: { Nexon: 'नेक्सॉन', Punch: 'पंच' },
  Mahindra: { Scorpio: 'स्कॉर्पियो', Thar: 'थार' },
  Hero: { 'Splendor Plus': 'स्प्लेंडर प्लस', 'HF Deluxe': 'एचएफ़ डीलक्स' },
  Honda: { Activa: 'एक्टिवा', Shine: 'शाइन' },
  TVS: { Jupiter: 'जुपिटर', 'Apache RTR 160': 'अपाचे' },
  Bajaj: { 'Pulsar 150': 'पल्सर', RE: 'बजाज आरई' },
  'Royal Enfield': { 'Classic 350': 'क्लासिक 350' },
  Piaggio: { Ape: 'आपे' },
};

const STARTERS = [
  ...Object.entries(TYPES).map(([vehicleType, fields]) => ({ vehicleType, ...fields })),
  ...Object.entries(MODELS).flatMap(([make, models]) =>
    Object.entries(models).map(([model, inHindi]) => ({
      // "Swift owners" fits where a post names its community. "RE owners" would mean nothing.
      name: model.length > 3 ? `${model} owners` : `${make} ${model} owners`,
      make,
      model,
      description: `Questions, tips and builds from ${model} owners.\n${inHindi} वालों के सवाल, सुझाव और बिल्ड।`,
    })),
  ),
];

/** Whether a community has this one's subject, or its name. */
const isStarted = (db, { vehicleType, modelKey = null, name }) =>
  db.community.count({ where: { OR: [{ vehicleType, modelKey }, { name: { equals: name, mode: 'insensitive' } }] } });

export async function hasCommunityForEachType({ db }) {
  const started = Object.entries(TYPES).map(([vehicleType, { name }]) => isStarted(db, { vehicleType, name }));
  return (await Promise.all(started)).every(Boolean);
}

/** Starts an empty community for each vehicle type and common model that has none, owned by the staff member. */
export async function createStarterCommunities(ctx, staff) {
  requireHandle(staff);
  await spend(ctx, LIMITS.changes, staff.id);
  return transaction(ctx, async (db) => {
    let created = 0;
    for (const row of STARTERS.map(communityRow)) {
      if (await isStarted(db, row)) continue;
      await foundCommunity(db, staff, row, ctx.clock.now());
      created += 1;
    }
    const entry = { action: 'startCommunities', targetType: 'community', reason: `Started ${created}` };
    if (created) await logAction(db, { actorId: staff.id, ...entry });
    return { created };
  });
}
