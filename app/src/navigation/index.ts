// Screens import this file, so it must not reach the route tables, which import the screens.
export { useParams, useStack, type RouteName, type RouteParams } from './params';
export { QuickActions } from './QuickActions';
