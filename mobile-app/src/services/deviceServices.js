import axios from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { API_URL } from '../constants/addresses';
import diagnostics from './diagnostics';
import exportFile from './exportFile';
import files from './files';
import foreground from './foreground';
import locale from './locale';
import location from './location';
import network from './network';
import notifications from './notifications';
import pickFile from './pickFile';
import openFile from './openFile';
import openInBrowser from './openInBrowser';
import * as photoPicker from './photoPicker';
import printer from './print';
import shareFile from './shareFile';
import sharedText from './sharedText';
import shareText from './shareText';
import storage from './storage';
import tokens from './tokens';

/** The real services. A store build sets `billing` to its BillingService. */
export const deviceServices = {
  http: axios.create({ baseURL: API_URL, timeout: 20_000, withCredentials: true }),
  newId: randomUUID,
  release: Constants.expoConfig?.version,
  billing: null,
  diagnostics,
  exportFile,
  files,
  foreground,
  locale,
  location,
  network,
  notifications,
  pickFile,
  openFile,
  openInBrowser,
  openLink: openURL,
  openSettings,
  photoPicker,
  printer,
  shareFile,
  sharedText,
  shareText,
  storage,
  tokens,
};
