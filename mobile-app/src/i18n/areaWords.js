import enAccount from './en/account.json';
import enCommunity from './en/community.json';
import enExpenses from './en/expenses.json';
import enGarage from './en/garage.json';
import enMods from './en/mods.json';
import enPhotos from './en/photos.json';
import enService from './en/service.json';
import enTransfer from './en/transfer.json';
import enTrips from './en/trips.json';
import hiAccount from './hi/account.json';
import hiCommunity from './hi/community.json';
import hiExpenses from './hi/expenses.json';
import hiGarage from './hi/garage.json';
import hiMods from './hi/mods.json';
import hiPhotos from './hi/photos.json';
import hiService from './hi/service.json';
import hiTransfer from './hi/transfer.json';
import hiTrips from './hi/trips.json';
import i18n from './index';

const WORDS = {
  account: { en: enAccount, hi: hiAccount },
  community: { en: enCommunity, hi: hiCommunity },
  expenses: { en: enExpenses, hi: hiExpenses },
  garage: { en: enGarage, hi: hiGarage },
  mods: { en: enMods, hi: hiMods },
  photos: { en: enPhotos, hi: hiPhotos },
  service: { en: enService, hi: hiService },
  transfer: { en: enTransfer, hi: hiTransfer },
  trips: { en: enTrips, hi: hiTrips },
};

for (const [area, languages] of Object.entries(WORDS)) {
  for (const [language, words] of Object.entries(languages)) i18n.addResourceBundle(language, area, words);
}
