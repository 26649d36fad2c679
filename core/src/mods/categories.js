import { searchKey } from '../input/index.js';

// Each category's English name, then what else people call it. Model-compiled.
const NAMES = {
  exhaust: ['Exhausts', 'Silencers', 'Mufflers', 'एग्ज़ॉस्ट', 'साइलेंसर', 'சைலன்சர்'],
  lighting: ['Lighting', 'Lights', 'लाइटिंग', 'बत्ती', 'லைட்'],
  alloys: ['Alloys', 'Alloy wheels', 'Wheels', 'अलॉय व्हील', 'पहिया', 'அலாய் வீல்'],
  seatCovers: ['Seat covers', 'Seats', 'सीट कवर', 'சீட் கவர்'],
  suspension: ['Suspension', 'Shockers', 'सस्पेंशन', 'शॉकर', 'சஸ்பென்ஷன்'],
  bodyKit: ['Body kits', 'Body', 'बॉडी किट', 'பாடி கிட்'],
  audio: ['Audio', 'Music', 'ऑडियो', 'ஆடியோ', 'म्यूज़िक'],
  wrap: ['Wraps', 'Stickers', 'रैप', 'स्टिकर', 'ரேப்', 'ஸ்டிக்கர்'],
  performance: ['Performance', 'Performance parts', 'பவர்', 'परफ़ॉर्मेंस'],
};

export const MOD_CATEGORIES = Object.keys(NAMES);

export const namesOfCategory = (category) => NAMES[category];

export const categoryName = (category) => NAMES[category][0];

const singularKey = (name) => searchKey(name).replace(/^led|s$/g, '');
const BY_NAME = new Map(MOD_CATEGORIES.flatMap((one) => NAMES[one].map((name) => [singularKey(name), one])));

export const findCategory = (text) => BY_NAME.get(singularKey(text));
