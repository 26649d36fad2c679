import { randomInt } from 'node:crypto';
import { DAY_MS } from '@pahiya/core/dates';
import { CODE_ALPHABET, CODE_LENGTH, INVITE_DAYS, MAX_MEMBERS, readInviteCode } from '@pahiya/core/sharing';
import { ApiError, conflict, forbidden, notFound } from '../../errors.js';
import { keyedHash } from '../keyedHash.js';
import { networkOf, spend } from '../rateLimit.js';
import { withOwnerLock } from '../records/applyChange.js';
import { getRecord, readableRecord } from '../records/read.js';
import { findRecords } from '../records/rows.js';
import { beginMembership, nameOf } from './memberships.js';

const MAX_OPEN_INVITES = 10;
const TRIES = { name: 'inviteTries', uses: 10, seconds: 3600, message: 'Too many wrong codes. Try again in an hour.' };
const NETWORK_TRIES = { ...TRIES, name: 'inviteNetworkTries', uses: 100 };

const hashOf = (ctx, code) => keyedHash(ctx, 'invite', code);
const openInvitesOf = ({ clock }, vehicleId) => ({ vehicleId, usedAt: null, expiresAt: { gt: clock.now() } });
const membersOf = (db, vehicleId) => db.vehicleMember.findMany({ where: { vehicleId, isOwner: false, endedAt: null } });

const unknownCode = () => new ApiError(404, 'inviteUnknown', 'That code is not right, or its invite was withdrawn.');
const vehicleFull = () => conflict('vehicleFull', `A vehicle has at most ${MAX_MEMBERS} members.`);

async function vehicleOwnedBy(db, user, vehicleId) {
  const vehicle = await readableRecord(db, user, 'vehicle', vehicleId);
  if (vehicle.ownerId !== user.id) throw forbidden('Only the owner invites people to a vehicle.');
  return vehicle;
}

/** The code is given once: only its hash is kept. */
export const createInvite = (ctx, user, vehicleId) =>
  withOwnerLock(ctx, user.id, async ({ db }) => {
    const vehicle = await vehicleOwnedBy(db, user, vehicleId);
    if (vehicle.soldOn) throw conflict('vehicleSold', 'A past vehicle cannot be shared.');
    if ((await membersOf(db, vehicleId)).length >= MAX_MEMBERS) throw vehicleFull();
    if ((await db.invite.count({ where: openInvitesOf(ctx, vehicleId) })) >= MAX_OPEN_INVITES) {
      throw conflict('tooManyInvites', 'Withdraw one of the open invites first.');
    }
    const characters = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
    const code = readInviteCode(characters.join(''));
    const createdAt = ctx.clock.now();
    const expiresAt = new Date(createdAt.getTime() + INVITE_DAYS * DAY_MS);
    const { id } = await db.invite.create({ data: { vehicleId, codeHash: hashOf(ctx, code), createdAt, expiresAt } });
    return { id, code, createdAt, expiresAt };
  });

export async function listInvites(ctx, user, vehicleId) {
  await vehicleOwnedBy(ctx.db, user, vehicleId);
  const items = await ctx.db.invite.findMany({
    where: openInvitesOf(ctx, vehicleId),
    select: { id: true, createdAt: true, expiresAt: true },
    orderBy: { createdAt: 'desc' },
  });
  return { items, nextCursor: null };
}

export const withdrawInvite = (ctx, user, vehicleId, id) =>
  withOwnerLock(ctx, user.id, async ({ db }) => {
    await vehicleOwnedBy(db, user, vehicleId);
    const { count } = await db.invite.deleteMany({ where: { id, vehicleId, usedAt: null } });
    if (!count) throw notFound('That invite');
  });

/** Each try is counted before the lookup, so that guesses sent at once cannot outrun the limit. A real code is free. */
async function findInvite(ctx, { user, ip }, typed) {
  const code = readInviteCode(typed);
  const refunds = [await spend(ctx, TRIES, user.id), await spend(ctx, NETWORK_TRIES, networkOf(ip))];
  const invite = code && (await ctx.db.invite.findUnique({ where: { codeHash: hashOf(ctx, code) } }));
  if (!invite) throw unknownCode();
  for (const refund of refunds) await refund();
  return invite;
}

/** The vehicle that an invite lets a person join, and its owner. Otherwise it throws why not. */
async function checkInvite({ db, clock }, user, inviteId) {
  const invite = await db.invite.findUnique({ where: { id: inviteId } });
  const [vehicle] = invite ? await findRecords(db, 'vehicle', [invite.vehicleId]) : [];
  const owner = vehicle && (await db.user.findUnique({ where: { id: vehicle.ownerId, deletionRequestedAt: null } }));
  if (!owner || vehicle.soldOn) throw unknownCode();
  if (owner.id === user.id) throw conflict('ownVehicle', 'This vehicle is your own. Send the invite to someone else.');
  const members = await membersOf(db, vehicle.id);
  if (members.some(({ userId }) => userId === user.id)) {
    throw conflict('alreadyMember', 'You already share this vehicle.', { vehicleId: vehicle.id });
  }
  if (invite.usedAt) throw new ApiError(410, 'inviteUsed', 'That invite has been used. Ask for a new one.');
  if (invite.expiresAt <= clock.now()) {
    throw new ApiError(410, 'inviteExpired', 'That invite has expired. Ask for a new one.');
  }
  if (members.length >= MAX_MEMBERS) throw vehicleFull();
  return { vehicle, owner };
}

/** What someone is told of a vehicle before they agree to join it. */
export async function previewInvite(ctx, caller, code) {
  const { vehicle, owner } = await checkInvite(ctx, caller.user, (await findInvite(ctx, caller, code)).id);
  const { type, make, model, fuelType } = vehicle;
  return { vehicle: { type, make, model, fuelType }, ownerName: nameOf(owner) };
}

export async function acceptInvite(ctx, caller, code) {
  const { user } = caller;
  const { id } = await findInvite(ctx, caller, code);
  const { vehicle } = await checkInvite(ctx, user, id);
  await withOwnerLock(ctx, vehicle.ownerId, async (locked) => {
    await checkInvite(locked, user, id);
    await locked.db.invite.update({ where: { id }, data: { usedAt: ctx.clock.now() } });
    await beginMembership(locked, vehicle, user.id);
  });
  return getRecord(ctx, { id: user.id }, 'vehicle', vehicle.id);
}
