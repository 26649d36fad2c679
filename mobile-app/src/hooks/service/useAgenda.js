import { isSameList } from '@pahiya/core/records';
import { agendaOf } from '@pahiya/core/reminders';
import { shallow } from 'zustand/shallow';
import { useAccount, useAccountState } from '../useAccount';
import useToday from '../useToday';

const lastAgendas = new WeakMap();

function agendaFor(account, tables, today) {
  const last = lastAgendas.get(account);
  if (last?.tables === tables && last.today === today) return last.agenda;
  const items = agendaOf(tables, today);
  const agenda = last?.today === today && isSameList(items, last.agenda, shallow) ? last.agenda : items;
  lastAgendas.set(account, { tables, today, agenda });
  return agenda;
}

/**
 * The open reminders, most pressing first (see `agendaOf`). Every screen shares one list, and is not drawn again for a
 * save that leaves it as it was.
 */
export default function useAgenda() {
  const account = useAccount();
  const today = useToday();
  return useAccountState(({ tables }) => agendaFor(account, tables, today));
}
