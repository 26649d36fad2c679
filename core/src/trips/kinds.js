export const TRIP_STATUSES = ['active', 'paused', 'completed', 'discarded'];
export const OPEN_TRIP_STATUSES = ['active', 'paused'];
export const PLACE_CATEGORIES = ['restaurant', 'fuel', 'hotel', 'scenic', 'other'];
export const MAX_TRIP_PHOTOS = 30;
