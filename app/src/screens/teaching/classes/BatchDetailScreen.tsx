import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Screen, Segments, useLayout, usePageInsets } from '../../../components';
import { BatchGone } from '../../../components/classes/BatchGone';
import { BatchWork } from '../../../components/messages/BatchWork';
import { useActor, useBook } from '../../../hooks';
import { useParams, useStack } from '../../../navigation';
import { useReducedMotion, useTheme } from '../../../theme';
import { HolidaysTab } from './batch/HolidaysTab';
import { RosterTab } from './batch/RosterTab';
import { ScheduleTab } from './batch/ScheduleTab';

const TAB_NAMES = ['Roster', 'Schedule', 'Holidays', 'Work'] as const;
const Tabs = createMaterialTopTabNavigator<Record<(typeof TAB_NAMES)[number], undefined>>();

function TabBar({ state, navigation }: MaterialTopTabBarProps) {
  const { t } = useTranslation('classes');
  const { paddingHorizontal } = usePageInsets();
  const { space } = useTheme();
  return (
    <View style={{ paddingHorizontal, paddingTop: space.md }}>
      <Segments
        options={TAB_NAMES.map((name) => ({ value: name, label: t(`detail.tabs.${name}`) }))}
        value={TAB_NAMES[state.index]}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

export function BatchDetailScreen() {
  const { t } = useTranslation('classes');
  const { batchId } = useParams<'BatchDetail'>();
  const batch = useBook().batches.get(batchId);
  const isOwner = useActor().role === 'owner';
  const stack = useStack();
  const still = useReducedMotion();
  const { pageWidth } = useLayout();
  if (!batch) return <BatchGone />;
  return (
    <Screen
      title={batch.name}
      subtitle={batch.subject}
      scroll={false}
      actions={
        isOwner &&
        !batch.archived && (
          <IconButton
            icon="create-outline"
            label={t('form.editTitle')}
            onPress={() => stack.navigate('BatchForm', { batchId })}
          />
        )
      }
    >
      <Tabs.Navigator
        backBehavior="none"
        initialLayout={{ width: pageWidth }}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ lazy: true, animationEnabled: !still }}
      >
        <Tabs.Screen name="Roster">{() => <RosterTab batch={batch} />}</Tabs.Screen>
        <Tabs.Screen name="Schedule">{() => <ScheduleTab batch={batch} />}</Tabs.Screen>
        <Tabs.Screen name="Holidays">{() => <HolidaysTab batch={batch} />}</Tabs.Screen>
        <Tabs.Screen name="Work">{() => <BatchWork batchId={batchId} />}</Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}
