import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AccountParams } from './routes/account';
import type { ClassesParams } from './routes/classes';
import type { FeesParams } from './routes/fees';
import type { MessagesParams } from './routes/messages';
import type { PeopleParams } from './routes/people';
import type { ReportsParams } from './routes/reports';
import type { TransferParams } from './routes/transfer';

export type RouteParams = AccountParams &
  ClassesParams &
  FeesParams &
  MessagesParams &
  PeopleParams &
  ReportsParams &
  TransferParams;
export type RouteName = keyof RouteParams;
export type StackParams = RouteParams & { Tabs: NavigatorScreenParams<ParamListBase> | undefined };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

const NONE = {};

/** The screen's parameters; an empty object when it was opened with none. */
export const useParams = <Name extends RouteName>() =>
  (useRoute<RouteProp<RouteParams, Name>>().params ?? NONE) as NonNullable<RouteParams[Name]>;

/** `useNavigation()` with `replace`, `push` and `popTo` as well. */
export const useStack = () => useNavigation<NativeStackNavigationProp<StackParams>>();
