import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { localDay } from '@pahiya/core/dates';
import { planImport, undoImport, withChoice } from '@pahiya/core/logbooks';
import { withLowering } from '@pahiya/core/records';
import { openSheets } from '@pahiya/core/sheets';
import { readWorkbook } from '@pahiya/core/workbooks';
import { readSource, vehicleOfLogbook } from '../../libs/transfer/sources';
import { useAccount } from '../useAccount';
import { useVehicles } from '../useRecords';
import { useServices } from '../useServices';

// Reading a long file holds the screen still, so the screen first gets a moment to show that it is busy.
const PAINT_MS = 30;
// Up to this many rows, planning again after each tick goes unnoticed.
const ROWS_PLANNED_AT_ONCE = 1000;

const paint = () => new Promise((resolve) => setTimeout(resolve, PAINT_MS));
// As a download of its own, it would share the sheet readers with this chunk, and they would be fetched before Garage.
const loadWorkbooks = async () => ({ readWorkbook });

/**
 * One import: its `source`, the `answers` so far, the `logbook` that they give and the `vehicle` that it goes to. Once
 * nothing is left to ask there are the `proposed` rows, the `rows` as the owner has changed them and their `plan`,
 * which a long file lacks between a change and Save. Then `progress` runs from 0 to 1, and last comes the plan that was
 * `saved`. `save` and `undo` reject if storage fails. `onLoneExpense` gets what a single message comes to.
 */
export default function useImport(usualVehicleId, onLoneExpense) {
  const account = useAccount();
  const { pickFile, sharedText } = useServices();
  const vehicles = useVehicles();
  const [state, setState] = useState({});
  const latestRead = useRef(0);
  const update = (changes) => setState((before) => ({ ...before, ...changes }));
  const vehicleWith = (wanted) => vehicles.find(({ id }) => id === wanted);

  async function contextFor(vehicleId) {
    const usedIds = await account.usedIds();
    const now = new Date();
    return {
      tables: account.state.getState().tables,
      vehicleId,
      usedIds,
      now: now.toISOString(),
      today: localDay(now),
    };
  }

  async function prepare({ source, answers, pickedId, logbook: known, rows }) {
    const logbook = known ?? readSource(source, answers, { vehicles, today: localDay(new Date()) });
    const vehicle =
      vehicleWith(pickedId) ?? vehicleOfLogbook(logbook, vehicles) ?? vehicleWith(usualVehicleId) ?? vehicles[0];
    const read = { source, answers, pickedId, logbook, vehicleId: vehicle.id };
    if (logbook.problem || logbook.questions.length) return read;
    const context = await contextFor(vehicle.id);
    const plan = planImport({ ...logbook, rows: rows ?? logbook.rows }, context);
    return { ...read, context, plan, proposed: plan.rows, rows: plan.rows };
  }

  async function show(wanted) {
    const turn = ++latestRead.current;
    update({ source: wanted.source, answers: wanted.answers, isReading: true, saved: null });
    await paint();
    if (turn !== latestRead.current) return {};
    const prepared = await prepare(wanted).catch(() => ({ source: wanted.source, logbook: { problem: 'unreadable' } }));
    if (turn === latestRead.current) setState(prepared);
    return prepared;
  }

  function open(source) {
    setState({});
    return show({ source, answers: {} });
  }

  async function openMessages(messages) {
    const { plan } = await open({ messages });
    if (plan?.rows.length !== 1 || !plan.expenses.length) return;
    setState({});
    onLoneExpense({ ...plan.expenses[0], note: plan.expenses[0].note ?? plan.rows[0].label });
  }

  const takeShared = useEffectEvent(async () => {
    const text = await sharedText.take();
    if (text?.trim()) await openMessages(text);
  });
  const hasVehicles = vehicles.length > 0;
  useEffect(() => void (hasVehicles && takeShared()), [hasVehicles]);

  async function store(groups) {
    update({ progress: 0 });
    try {
      await account.saveMany(groups, (progress) => update({ progress }));
    } finally {
      update({ progress: null });
    }
  }

  const { source, answers, logbook, rows, context } = state;
  const without = (...ids) => Object.fromEntries(Object.entries(answers).filter(([id]) => !ids.includes(id)));

  return {
    ...state,
    vehicle: vehicleWith(state.vehicleId) ?? vehicles[0],
    openMessages,
    startAgain: () => setState({}),
    pickVehicle: (pickedId) => show({ ...state, pickedId }),
    nextVehicle: () => show({ source, answers: without('vehicle') }),
    nextSheet: () => open(source),

    async chooseFile() {
      const chosen = await pickFile((file) => openSheets(file, loadWorkbooks)).catch(() => ({ problem: 'unreadable' }));
      if (chosen) await open(chosen);
    },

    answer(id, value) {
      // Another sheet has its own columns, and another vehicle's rows look for their own vehicle.
      if (id === 'sheet') return show({ source, answers: { sheet: value } });
      return show({ source, answers: { ...answers, [id]: value }, pickedId: id === 'vehicle' ? null : state.pickedId });
    },

    changeRows(chosen, choice) {
      const changed = withChoice(rows, chosen, choice);
      update({
        rows: changed,
        plan: rows.length > ROWS_PLANNED_AT_ONCE ? null : planImport({ ...logbook, rows: changed }, context),
      });
    },

    /** `accept(plan)` has the last word. */
    async save(accept) {
      await paint();
      const isFresh = state.plan && context.tables === account.state.getState().tables;
      const plan = isFresh ? state.plan : planImport({ ...logbook, rows }, await contextFor(state.vehicleId));
      if (!(await accept(plan))) return;
      const groups = plan.vehicles.flatMap(({ groups: own, odometer }) =>
        own.map((ops) => withLowering(context.tables, ops, odometer.toKm < odometer.fromKm)),
      );
      await store(groups).catch((error) => show(state).then(() => Promise.reject(error)));
      if (plan.groups.length) update({ saved: plan });
      else await show(state);
    },

    async undo() {
      await store(undoImport(state.saved.groups));
      await show(state);
    },
  };
}
