import { MAX_SHEET_BYTES } from '@pahiya/core/sheets';
import { z } from 'zod';
import { boundedText, providerFault } from './http/templatedRequest.js';

/** `read()` gives `{ csv, changedAt }`: the operator's price table, and when it last changed if its host says. */
export default {
  name: 'priceFeed',
  methods: ['read'],
  optional: true,
  settings: {
    FUEL_PRICES_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
    FUEL_PRICES_TIMEOUT_MS: z.coerce.number().int().positive().default(15_000),
  },
  create({ FUEL_PRICES_URL, FUEL_PRICES_TIMEOUT_MS }) {
    if (!FUEL_PRICES_URL) return null;
    return {
      async read() {
        const response = await fetch(FUEL_PRICES_URL, { signal: AbortSignal.timeout(FUEL_PRICES_TIMEOUT_MS) });
        const csv = await boundedText(response, MAX_SHEET_BYTES);
        if (!response.ok) throw providerFault(`status${response.status}`);
        const changedAt = Date.parse(response.headers.get('Last-Modified'));
        return { csv, changedAt: changedAt ? new Date(changedAt) : null };
      },
    };
  },
};
