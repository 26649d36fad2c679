-- Staff ended what this purchase had paid for. Only a receipt that runs past this moment is a new payment.
ALTER TABLE "Purchase" ADD "endedThrough" timestamptz(3);

UPDATE "Purchase" p SET "endedThrough" = p."expiresAt" FROM "User" u WHERE u."id" = p."userId" AND NOT u."isPremium";
