import { agendaOf } from '@pahiya/core/reminders';
import { useTables } from '../useRecords';
import useToday from '../useToday';

const agendas = new WeakMap();

/** The open reminders, most pressing first (see `agendaOf`). Every screen shares one working of it. */
export default function useAgenda() {
  const tables = useTables();
  const today = useToday();
  if (agendas.get(tables)?.today !== today) agendas.set(tables, { today, agenda: agendaOf(tables, today) });
  return agendas.get(tables).agenda;
}
