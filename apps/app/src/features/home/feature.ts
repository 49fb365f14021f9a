import type { Feature } from '../../navigation/feature';
import { HomeScreen } from './home-screen';

export const home: Feature = { tabs: { Home: { Component: HomeScreen } } };
