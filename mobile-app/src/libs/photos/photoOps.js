export const editOps = (ids, set) => ids.map((id) => ({ type: 'photo', id, set }));

export const deleteOps = (ids) => ids.map((id) => ({ type: 'photo', id, delete: true }));
