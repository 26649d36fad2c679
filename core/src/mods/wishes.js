export const MAX_WISHLIST_ITEMS = 100;

/** A wish that names no vehicle stands for any, and with no vehicle in mind, any wish counts. */
export const isWishFor = (wish, vehicleId) => !vehicleId || !wish.vehicleId || wish.vehicleId === vehicleId;
