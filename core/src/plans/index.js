/** How many records of a type each plan may hold. Types that are not named have no limit. */
export const PLAN_LIMITS = {
  free: { vehicle: 2, album: 3, photo: 200 },
  premium: { photo: 5000 },
};

/** Copies of papers, on any plan. Five vehicles that each gain six a year take ten years to reach it. */
export const COPY_LIMITS = { paperCopy: 300, licenceCopy: 20 };

/** A past vehicle counts against no limit. */
export const countedAgainstLimit = (records) => records.filter(({ soldOn }) => !soldOn).length;

export const hasPremium = (user, now) => user.isPremium && (!user.premiumUntil || new Date(user.premiumUntil) > now);

export const limitOf = (type, user, now) =>
  PLAN_LIMITS[hasPremium(user, now) ? 'premium' : 'free'][type] ?? COPY_LIMITS[type] ?? Infinity;
