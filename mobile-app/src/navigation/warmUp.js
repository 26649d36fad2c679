// A library runs when one of its names is first used. Using them in idle moments keeps that out of an owner's waits.
import { profileSchema } from '@pahiya/core/accounts';
import { derivedId, RECORD_TYPES } from '@pahiya/core/records';
import { STATES } from '@pahiya/core/regions';
import { BottomTabView } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';
import { FormApi } from '@tanstack/react-form';
import { QueryClient } from '@tanstack/react-query';
import { Animated } from 'react-native';
import { z } from 'zod';
import { inIdleMoments } from '../libs/whenIdle';

const STEPS = [
  () => z.string(),
  () => profileSchema,
  () => RECORD_TYPES,
  () => NavigationContainer,
  () => Animated,
  () => NativeStackView,
  () => [QueryClient, FormApi, STATES, derivedId('')],
  () => BottomTabView,
];

/** Readies what Garage and the forms share. */
export const warmUp = ({ webApp }, signal) => inIdleMoments([...STEPS, () => webApp?.loadCalendar()], signal);
