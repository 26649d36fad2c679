// A plain host with no user name before it, so that the host shown to an owner is the one that opens.
const SELLER_URL = /^https:\/\/((?:[a-z\d-]+\.)+[a-z][a-z\d-]+)(?::\d{1,5})?(?:[/?#][^\s\\]*)?$/i;

/** A shop's Share button gives its link inside a sentence. */
export const readSellerUrl = (pasted) => ({ value: /https:\/\/\S+/i.exec(pasted)?.[0] ?? pasted });

/** The site that an https link opens, or undefined for any other link. */
export const sellerHost = (url) =>
  SELLER_URL.exec(url)?.[1]
    .toLowerCase()
    .replace(/^www\./, '');
