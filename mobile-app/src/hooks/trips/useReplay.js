import { useEffect, useState } from 'react';

const REPLAY_MS = 15_000;
const FRAME_MS = 50;

/** A playhead: `share` runs from 0 to 1, and is null until the owner plays or scrubs. */
export default function useReplay() {
  const [{ share, isPlaying }, setHead] = useState({ share: null, isPlaying: false });

  useEffect(() => {
    if (!isPlaying) return undefined;
    function advance(head) {
      const next = Math.min(1, head.share + FRAME_MS / REPLAY_MS);
      return head.isPlaying ? { share: next, isPlaying: next < 1 } : head;
    }
    const timer = setInterval(() => setHead(advance), FRAME_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return {
    share,
    isPlaying,
    toggle: () => setHead({ share: share === 1 ? 0 : (share ?? 0), isPlaying: !isPlaying }),
    seek: (to) => setHead({ share: to, isPlaying: false }),
  };
}
