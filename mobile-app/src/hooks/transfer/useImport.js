import { useCallback, useEffect, useState } from 'react';
import { localDay } from '@pahiya/core/dates';
import { planImport, readLogbook, undoImport } from '@pahiya/core/logbooks';
import { MAX_SHEET_BYTES } from '@pahiya/core/sheets';
import pickTextFile from '../../services/pickTextFile';
import { useAccount } from '../useAccount';

// Reading a long file holds the screen still, so the screen first gets a moment to show that it is busy.
const PAINT_MS = 30;

/**
 * One import into a vehicle: the chosen `file`, its `logbook` and `plan` under the `answers` so far, `progress` from
 * 0 to 1 while saving, and then the plan that was `saved`. `save` and `undo` reject if storage fails.
 */
export default function useImport(vehicleId) {
  const account = useAccount();
  const [file, setFile] = useState(null);
  const [reading, setReading] = useState(null);
  const [progress, setProgress] = useState(null);
  const [saved, setSaved] = useState(null);

  const planFor = useCallback(
    async (logbook) => {
      const [usedIds, now] = [await account.usedIds(), new Date()];
      const { tables } = account.state.getState();
      const moment = { now: now.toISOString(), today: localDay(now) };
      return { tables, vehicleId, ...planImport(logbook, { tables, vehicleId, usedIds, ...moment }) };
    },
    [account, vehicleId],
  );

  useEffect(() => {
    if (!file) return undefined;
    let isWanted = true;
    async function read() {
      const logbook = file.problem ? file : readLogbook(file.text, file.answers);
      return { logbook, plan: logbook.problem || logbook.questions.length ? null : await planFor(logbook) };
    }
    const timer = setTimeout(async () => {
      const result = await read().catch(() => ({ logbook: { problem: 'unreadable' } }));
      if (isWanted) setReading({ file, vehicleId, ...result });
    }, PAINT_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [file, vehicleId, planFor]);

  const reread = (answers) => setFile((before) => ({ ...before, answers: { ...before.answers, ...answers } }));

  async function store(groups) {
    setProgress(0);
    try {
      await account.saveMany(groups, setProgress);
    } catch (error) {
      reread();
      throw error;
    } finally {
      setProgress(null);
    }
  }

  function backToPreview(answers) {
    setSaved(null);
    setReading(null);
    reread(answers);
  }

  return {
    file,
    progress,
    saved,
    logbook: reading?.logbook,
    plan: reading?.plan,
    isReading: Boolean(file) && (reading?.file !== file || reading.vehicleId !== vehicleId),
    answer: (id, value) => reread({ [id]: value }),
    nextVehicle: () => backToPreview({ vehicle: undefined }),

    async choose() {
      const chosen = await pickTextFile(MAX_SHEET_BYTES).catch(() => ({ problem: 'unreadable' }));
      if (!chosen) return;
      setFile(chosen);
      backToPreview();
    },

    async save() {
      const isFresh = reading.plan.tables === account.state.getState().tables;
      const plan = isFresh ? reading.plan : await planFor(reading.logbook);
      await store(plan.groups);
      setSaved(plan);
    },

    async undo() {
      await store(undoImport(saved.groups));
      backToPreview();
    },
  };
}
