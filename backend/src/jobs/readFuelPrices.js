import { DAY_MS } from '@pahiya/core/dates';
import { runPriceFeed } from '../services/prices/feed.js';

export default {
  name: 'readFuelPrices',
  // 06:30 in India, half an hour after the day's prices are set.
  schedule: '0 1 * * *',
  backfillPeriod: DAY_MS,
  async run(ctx) {
    if (!ctx.priceFeed) return;
    const { failure } = await runPriceFeed(ctx);
    if (failure) throw Object.assign(new Error(failure), { code: 'priceFeedFailed' });
  },
};
