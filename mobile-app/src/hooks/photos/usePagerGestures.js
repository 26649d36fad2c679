import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { keptInFrame, WHOLE, within, zoomedAt } from '../../libs/photos/zoom';

const TAP_SCALE = 2.5;
const GLIDE = { duration: 200 };
// A swipe turns the page if, carried on for this long, it would cross this share of the frame.
const FLING_SECONDS = 0.15;
const TURN_SHARE = 0.3;

/** Pinch, double-tap, drag and swipe. `position` counts pages, and `view` is the open photo's (see zoom.js). */
export default function usePagerGestures({ id, index, count, frame, photo, onTurn }) {
  const position = useSharedValue(index);
  const view = useSharedValue(WHOLE);

  useEffect(() => {
    view.set(WHOLE);
    position.set(withTiming(index, GLIDE));
  }, [id, index, position, view]);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        'worklet';
        const zoomed = zoomedAt(view.get(), view.get().scale * scaleChange, { x: focalX, y: focalY }, frame);
        view.set(keptInFrame(zoomed, frame, photo));
      })
      .onEnd(() => {
        'worklet';
        if (view.get().scale < 1.1) view.set(WHOLE);
      });

    const drag = Gesture.Pan()
      .withTestId('drag')
      .averageTouches(true)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        'worklet';
        const { scale, x, y } = view.get();
        if (scale > 1) view.set(keptInFrame({ scale, x: x + changeX, y: y + changeY }, frame, photo));
        else if (numberOfPointers === 1)
          position.set(within(position.get() - changeX / frame.width, -0.1, count - 0.9));
      })
      .onEnd(({ velocityX }) => {
        'worklet';
        const dragged = position.get() - index;
        const carried = dragged && view.get().scale === 1 ? dragged - (velocityX * FLING_SECONDS) / frame.width : 0;
        const page = within(index + (Math.abs(carried) > TURN_SHARE ? Math.sign(carried) : 0), 0, count - 1);
        position.set(withTiming(page, GLIDE));
        if (page !== index) scheduleOnRN(onTurn, page);
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(30)
      .onStart((point) => {
        'worklet';
        const zoomed = zoomedAt(view.get(), view.get().scale > 1 ? 1 : TAP_SCALE, point, frame);
        view.set(withTiming(keptInFrame(zoomed, frame, photo), GLIDE));
      });

    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag));
  }, [count, frame, index, onTurn, photo, position, view]);

  return { gesture, position, view };
}
