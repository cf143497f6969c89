import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();
