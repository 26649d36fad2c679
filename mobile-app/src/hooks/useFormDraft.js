import { derivedId } from '@pahiya/core/records';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from './useAccount';

/** A screen's name and params as text that is the same after a relaunch, or a reload from its address. */
function screenId({ name, params = {} }) {
  const given = Object.entries(params).filter(([, value]) => value != null);
  return [name, ...given.map(([key, value]) => `${key}=${value}`).sort()].join('&');
}

/**
 * A draft that lasts as long as the calling component, and through a kill. `part` tells it from others on its screen.
 * Gives the draft that was `found`, if any, and `save(draft)`, which takes null once there is nothing to lose.
 */
export function useScreenDraft(part) {
  const { drafts } = useAccount();
  const route = useRoute();
  const name = `screen/${derivedId(screenId(route), part)}`;
  const [found] = useState(() => drafts.leftOver(name));
  useEffect(() => () => void drafts.remove(name), [drafts, name]);
  const save = (draft) =>
    draft ? drafts.put(name, { ...draft, route: { name: route.name, params: route.params } }) : drafts.remove(name);
  return { name, found, save };
}

/**
 * Puts what was `found` in a draft back into a form, and from then on saves each change to the draft.
 * @param {{ name: string, found?: object, save: Function }} draft
 * @param {{ api: object, initial: object, isDirty: Function }} form
 */
export function useFormDraft(draft, { api, initial, isDirty }) {
  const save = useEffectEvent(() => {
    const { values, fieldMeta } = api.state;
    const typed = Object.keys(values).filter((name) => fieldMeta[name]?.isDirty);
    if (typed.length) draft.save(isDirty(values) ? { initial, values, typed } : null);
  });

  const restore = useEffectEvent(() => {
    const { values, typed = Object.keys(values) } = draft.found;
    for (const name of Object.keys(initial).filter((field) => typed.includes(field)))
      api.setFieldValue(name, values[name]);
  });

  // This waits for the form's own first effects, which fill in fields that they take to be untouched.
  const [hasDraft] = useState(Boolean(draft.found));
  useEffect(() => {
    if (hasDraft) queueMicrotask(() => restore());
  }, [hasDraft]);

  useEffect(() => {
    let { values } = api.state;
    save();
    const subscription = api.store.subscribe(() => {
      if (values !== api.state.values) save();
      ({ values } = api.state);
    });
    return subscription.unsubscribe;
  }, [api, draft.name]);
}

/** At launch, goes back to the screen that was being filled in when the app was killed, unless a link chose another. */
export function useReturnToDraft() {
  const { drafts } = useAccount();
  const navigation = useNavigation();
  useEffect(() => {
    const route = drafts.latestRoute();
    const { routes, routeNames } = navigation.getRootState();
    if (routes.length > 1 || !routeNames.includes(route?.name)) return undefined;
    // In a browser the Garage must be in the history first, or Back would leave the site.
    const timer = setTimeout(() => {
      drafts.forgetRoutes();
      navigation.navigate(route.name, route.params);
    });
    return () => clearTimeout(timer);
  }, [drafts, navigation]);
}
