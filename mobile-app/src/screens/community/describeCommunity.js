/** Such as "Royal Enfield Classic 350 · 12 members". */
export default function describeCommunity(t, format, { make, model, vehicleType, memberCount }) {
  const subject = [make, model].filter(Boolean).join(' ') || t(`subjects.${vehicleType ?? 'any'}`);
  return `${subject} · ${t('members', { count: memberCount, number: format.number(memberCount) })}`;
}
