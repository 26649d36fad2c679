// What a person does in the browser, for the tests and the benchmarks.

/** Screens that were left stay in the page, hidden, so text is looked for among what is visible. */
export const text = (page, words, options) => page.getByText(words, options).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Taps a button in the open dialog. */
export const answer = (page, name) => button(page.getByRole('dialog'), name).click();

/** Opens the app at a path under /app/ and signs in by email, with the code from the inbox. */
export async function signIn(page, server, { email }, path = '') {
  // The page has not finished loading until the signed-in app is there too, which no owner waits for.
  await page.goto(`${server.url}/app/${path}`, { waitUntil: 'domcontentloaded' });
  const code = field(page, /^(Code|कोड|OTP)$/);
  await tab(page, /^(Email|ईमेल|ஈமெயில்)$/).click();
  await field(page, /^(Email|ईमेल|ஈமெயில்)$/).fill(email);
  await button(page, /^(Send code|कोड भेजें|OTP அனுப்பு)$/).click();
  await code.waitFor();
  await code.fill(server.inbox.codeFor(email));
  await code.waitFor({ state: 'detached' });
}

/** Waits until Garage, or the Sync screen, has all of the owner's records and nothing left to send. */
export async function backedUp(page, options) {
  await button(page, 'Add vehicle').or(text(page, 'All backed up')).first().waitFor(options);
  await page
    .getByTestId('sync-waiting')
    .first()
    .waitFor({ ...options, state: 'detached' });
}

export async function addVehicle(page, make, model) {
  await button(page, 'Add vehicle').click();
  await field(page, 'Make').fill(make);
  await field(page, 'Model').fill(model);
  await button(page, 'Save vehicle').click();
}
