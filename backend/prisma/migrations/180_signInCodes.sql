-- An address may have several live codes, since an SMS can arrive after the next one was asked for.
ALTER TABLE "SignInCode"
  DROP CONSTRAINT "SignInCode_pkey",
  ADD PRIMARY KEY ("address", "hash"),
  ADD "isSent" boolean NOT NULL DEFAULT true;
