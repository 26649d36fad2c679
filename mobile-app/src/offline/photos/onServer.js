import { ApiFailure } from '../../api/request';

const unsentChangeOf = ({ changes }, ids) => changes.find(({ ops }) => ops.some(({ id }) => ids.includes(id)));

/** Resolves once sync has dealt with these records or failed. They may be waiting behind a change that can be undone. */
const settled = (account, ids) =>
  new Promise((resolve) => {
    const stop = account.state.subscribe(check);
    function check(state) {
      if (!state.failure && unsentChangeOf(state, ids)?.status === 'waiting') return;
      stop();
      resolve(state);
    }
    check(account.state.getState());
  });

/** Sends some photos' records and bytes ahead of the queue, or throws the ApiFailure that stopped them. */
export async function putOnServer({ account, copies, uploads }, ids) {
  if (unsentChangeOf(account.state.getState(), ids)) await account.sync();
  const state = await settled(account, ids);
  const stuck = unsentChangeOf(state, ids);
  if (stuck) throw new ApiFailure(stuck.error ?? { code: state.failure ?? 'photoNotSent' });

  const lacking = ids.map((id) => state.tables.photo?.get(id)).filter((photo) => photo && !uploads.isOnServer(photo));
  if (lacking.some(({ id }) => !copies.state.getState().here.has(id))) throw new ApiFailure({ code: 'photoNotSent' });
  for (const photo of lacking) if (!uploads.isOnServer(photo)) await uploads.send(photo);
  if (lacking.length) account.sync();
}
