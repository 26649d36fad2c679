// The app's own dialogs, since Alert.alert does nothing in a browser. DialogHost draws them, one at a time.
import { createStore } from 'zustand/vanilla';
import { afterClosing } from '../hooks/useSheetTurn';

export const dialogQueue = createStore(() => ({ dialogs: [] }));

const open = (dialog) =>
  new Promise((resolve) => {
    function answer(value) {
      dialogQueue.setState(({ dialogs }) => ({ dialogs: dialogs.filter((one) => one.answer !== answer) }));
      afterClosing(() => resolve(value));
    }
    dialogQueue.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...dialog, answer }] }));
  });

/** Asks `{ title, message, action, cancel?, danger? }`, and resolves to whether the action was chosen. */
export const confirm = async (question) => Boolean(await open(question));

/** Offers `{ title, message?, options, value? }`, each option `{ value, label, subtitle?, icon?, danger? }`. */
export const choose = (question) => open(question);

/** Shows `content` under a `title`, with nothing to decide. */
export const explain = (title, content) => open({ title, content });

/** Offers actions `{ label, icon, danger?, run }` and runs the chosen one. Falsy entries are left out. */
export async function showMenu(title, actions) {
  const run = await choose({
    title,
    options: actions.filter(Boolean).map((action) => ({ ...action, value: action.run })),
  });
  await run?.();
}
