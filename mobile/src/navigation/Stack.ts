import { createNavigatorFactory, type TypedNavigator } from '@react-navigation/native';
import type { NativeStackTypeBag } from '@react-navigation/native-stack';
import { PanedStack } from './PanedStack';
import type { Routes } from './routes';

type Types = Omit<NativeStackTypeBag<Routes, undefined>, 'Navigator'> & {
  Navigator: typeof PanedStack;
};

export const Stack = createNavigatorFactory(PanedStack)() as TypedNavigator<Types>;
