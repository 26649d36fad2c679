import { defineType } from './defineType.js';
import album from './types/album.js';
import buildEntry from './types/buildEntry.js';
import drive from './types/drive.js';
import earning from './types/earning.js';
import expense from './types/expense.js';
import fixedPayment from './types/fixedPayment.js';
import freeCharge from './types/freeCharge.js';
import maintenanceEvent from './types/maintenanceEvent.js';
import ownership from './types/ownership.js';
import { licence, licenceCopy, paper, paperCopy } from './types/paper.js';
import paymentChange from './types/paymentChange.js';
import photo from './types/photo.js';
import reading from './types/reading.js';
import reminder from './types/reminder.js';
import repeatingCost from './types/repeatingCost.js';
import savedPlace from './types/savedPlace.js';
import tour from './types/tour.js';
import trip from './types/trip.js';
import tripBill from './types/tripBill.js';
import vehicle from './types/vehicle.js';
import vehicleMember from './types/vehicleMember.js';

const declared = {
  vehicle,
  vehicleMember,
  album,
  photo,
  tour,
  trip,
  tripBill,
  drive,
  reading,
  savedPlace,
  maintenanceEvent,
  buildEntry,
  expense,
  freeCharge,
  reminder,
  paper,
  paperCopy,
  licence,
  licenceCopy,
  ownership,
  earning,
  fixedPayment,
  repeatingCost,
  paymentChange,
};

/** Every record that is kept on the device and synced. A type comes after those that it cannot exist without. */
export const RECORD_TYPES = Object.fromEntries(
  Object.entries(declared).map(([type, declaration]) => [type, defineType(declaration)]),
);
