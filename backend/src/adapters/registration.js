import { randomUUID } from 'node:crypto';
import { PAPER_TYPES } from '@pahiya/core/reminders';
import { z } from 'zod';
import { jsonSetting, providerFault, requestSettings, sendTemplated } from './http/templatedRequest.js';

const VEHICLE_FIELDS = ['maker', 'model', 'fuel', 'vehicleClass', 'manufactured', 'registered'];

const paths = z.partialRecord(z.enum([...VEHICLE_FIELDS, ...PAPER_TYPES]), z.string());
const valueAt = (reply, path) => path?.split('.').reduce((value, key) => value?.[key], reply);

/**
 * `lookUp(plate)` gives the `raw` that `readRegistration` takes, or null for an unknown plate, and throws when the
 * provider fails. Only the vehicle's own fields leave here: a reply also holds its owner's name and address.
 */
export default {
  name: 'registration',
  methods: ['lookUp'],
  optional: true,
  settings: {
    ...requestSettings('RC'),
    RC_FIELDS: jsonSetting(paths.refine(({ model }) => model, 'must give the path of model')).optional(),
    RC_FOUND: jsonSetting(z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]))).default({}),
    RC_DAILY_LIMIT: z.coerce.number().int().min(1).default(1000),
    RC_UNKNOWN_STATUS: z.coerce.number().int().optional(),
  },
  together: ['RC_URL', 'RC_FIELDS'],
  create(settings) {
    if (!settings.RC_URL) return null;
    return {
      async lookUp(plate) {
        const { ok, status, text } = await sendTemplated(settings, 'RC', { plate, id: randomUUID() });
        if (status === settings.RC_UNKNOWN_STATUS) return null;
        if (!ok) throw providerFault(`status${status}`);
        const reply = JSON.parse(text);
        if (Object.entries(settings.RC_FOUND).some(([path, value]) => valueAt(reply, path) !== value)) return null;
        const pick = (names) =>
          Object.fromEntries(names.map((name) => [name, valueAt(reply, settings.RC_FIELDS[name])]));
        return { ...pick(VEHICLE_FIELDS), papers: pick(PAPER_TYPES) };
      },
    };
  },
};
