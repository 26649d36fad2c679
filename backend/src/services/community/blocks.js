/** Whether either of two people has blocked the other. */
export async function isBlockedBetween({ db }, a, b) {
  const OR = [
    { blockerId: a, blockedId: b },
    { blockerId: b, blockedId: a },
  ];
  return (await db.block.count({ where: { OR } })) > 0;
}
