import { sellerHost } from '../mods/index.js';

// A link may hold a semicolon or a comma of its own, so one ends a seller only when another link follows it.
const NEXT_SELLER = /[;|\n](?=[^;|\n]{0,100}:\/\/)/;
const COMMA_AFTER_LINK = /(:\/\/\S{1,1000}),\s/g;
const LINK = /\b[a-z]{1,10}:\/\//i;

/** A cell such as "Parts Bazaar https://…; Moto Mart https://…". A link with no name is named after its site. */
export const readSellers = (cell) =>
  cell
    .replace(COMMA_AFTER_LINK, '$1;')
    .split(NEXT_SELLER)
    .map((piece) => piece.trim().replace(/\s?[;|,]$/, ''))
    .filter(Boolean)
    .map((piece) => {
      const start = Math.max(0, piece.search(LINK));
      const url = piece.slice(start);
      const seller = piece
        .slice(0, start)
        .trim()
        .replace(/\s?[:=,–-]$/, '');
      return { seller: seller || (sellerHost(url) ?? 'Seller'), url };
    });
