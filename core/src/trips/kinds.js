export const TRIP_STATUSES = ['active', 'paused', 'completed', 'discarded'];
/** A later release's status reads as 'other'. Such a trip is listed and can be edited. */
export const FINISHED_TRIP_STATUSES = ['completed', 'other'];
export const OPEN_TRIP_STATUSES = ['active', 'paused'];
export const PLACE_CATEGORIES = ['restaurant', 'fuel', 'hotel', 'scenic', 'other'];
export const TRIP_BILL_CATEGORIES = ['food', 'stay', 'other'];
export const MAX_TRIP_PHOTOS = 30;
export const MAX_TRIP_NOTES = 4000;
