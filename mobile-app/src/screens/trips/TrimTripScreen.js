import { phoneClockFor, pointAlong, pointsWithin, trimmedTrip } from '@pahiya/core/trips';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import useTrack from '../../hooks/trips/useTrack';
import useFormat from '../../hooks/useFormat';
import { useFormSave } from '../../hooks/useSave';
import FinishedTripFrame from './FinishedTripFrame';
import RouteCard, { RouteSlider } from './RouteCard';

function Trimmer({ trip, track: { points, trail, lines }, navigation }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const save = useFormSave();
  const wholeM = trail.at(-1).metres;
  const counted = useMemo(() => [pointsWithin(trail, trip), trail].find(({ length }) => length), [trail, trip]);
  const [opened] = useState({ start: counted[0].metres / wholeM || 0, end: counted.at(-1).metres / wholeM || 1 });
  const [shares, setShares] = useState(opened);
  const ends = Object.keys(shares).map((id) => ({ id, name: t(`map.${id}`), ...pointAlong(trail, shares[id]) }));

  /** The time to cut an end at: none at the very end of the recording, and the stored one if it was not moved. */
  function cutAt({ id, ts }, stored, outermost) {
    if (shares[id] === opened[id]) return stored ? Date.parse(stored) : null;
    return shares[id] === outermost ? null : ts;
  }

  async function trim() {
    if (shares === opened) return navigation.goBack();
    const set = trimmedTrip(trip, points, {
      fromTs: cutAt(ends[0], trip.pointsFrom, 0),
      untilTs: cutAt(ends[1], trip.pointsUntil, 1),
    });
    if (!set) return toast.error(t('trim.tooShort'));
    return (
      (await save([{ type: 'trip', id: trip.id, set }], { message: t('trim.done'), undoable: true })) &&
      navigation.goBack()
    );
  }

  return (
    <Screen title={t('trim.title')} footer={<Button label={t('saveTrip')} onPress={trim} />}>
      <RouteCard height={240} lines={lines} places={ends}>
        {ends.map(({ id, name }) => (
          <RouteSlider
            key={id}
            trip={trip}
            trail={trail}
            distanceKm={wholeM / 1000}
            onPhone={phoneClockFor(counted, trip)}
            leading={
              <Text variant="tag" style={styles.name}>
                {name}
              </Text>
            }
            label={name}
            value={shares[id]}
            onChange={(share) => setShares({ ...shares, [id]: share })}
          />
        ))}
      </RouteCard>
      <HeroCard>
        <Figure
          size="figure"
          label={t('trim.left')}
          value={format.distance((Math.max(0, shares.end - shares.start) * wholeM) / 1000)}
          note={t('trim.about')}
        />
      </HeroCard>
    </Screen>
  );
}

function TrimTrip({ trip, navigation }) {
  const { t } = useTranslation('trips');
  const whole = useTrack({ ...trip, pointsFrom: null, pointsUntil: null });
  if (whole.data) return <Trimmer trip={trip} track={whole.data} navigation={navigation} />;
  return (
    <Screen title={t('trim.title')}>
      <QueryState query={whole}>
        <Banner tone="quiet" message={t('noFigures')} />
      </QueryState>
    </Screen>
  );
}

export default function TrimTripScreen() {
  return <FinishedTripFrame as={TrimTrip} />;
}

const styles = StyleSheet.create({ name: { minWidth: 40 } });
