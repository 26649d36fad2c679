let firstStop = null;

/** Names the screen to open once a gate, such as Onboarding, gives way to the app. */
export function openAfterGate(name) {
  firstStop = name;
}

export function takeFirstStop() {
  const name = firstStop;
  firstStop = null;
  return name;
}
