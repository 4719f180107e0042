import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();
