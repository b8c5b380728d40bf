import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import {
  BottomSheet,
  Button,
  ChoiceField,
  DateField,
  NumberField,
  Screen,
  TimeField,
  UiProviders,
  useLeaveGuard,
  WeekdaysField,
} from '..';

const Stack = createNativeStackNavigator();
const BATCHES = range(150).map((value) => ({ value, label: `Batch ${value}` }));
const saved = jest.fn();

const Start = () => <Screen title="Start" />;

function Form({ navigation }) {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { marks: null, day: '2027-01-07', time: '', weekdays: [], batch: null },
  });
  useLeaveGuard(formState);
  const save = handleSubmit(async (values) => {
    await saved(values);
    navigation.goBack();
  });
  return (
    <Screen title="Form" footer={<Button label="Save" onPress={save} />}>
      <NumberField control={control} name="marks" label="Marks" />
      <DateField control={control} name="day" label="Day" />
      <TimeField control={control} name="time" label="Time" />
      <WeekdaysField control={control} name="weekdays" label="Weekdays" />
      <ChoiceField control={control} name="batch" label="Batch" options={BATCHES} />
    </Screen>
  );
}

const show = (children) =>
  render(
    <UiProviders theme="light" language="en">
      {children}
    </UiProviders>,
  );

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}

async function openForm() {
  show(
    <NavigationContainer initialState={{ routes: [{ name: 'Start' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={Start} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.changeText(await screen.findByLabelText('Marks'), '50');
}

async function pick(name, date) {
  await press(name);
  if (Platform.OS === 'android') {
    return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  }
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  await press('Done');
}

test('the fields hand over what was typed and picked, and saving leaves without a question', async () => {
  await openForm();
  await pick('Day: 7 Jan 2027', new Date(2027, 1, 28, 23, 45));
  await pick('Time: Choose', new Date(2000, 0, 1, 0, 5));
  await press('Wed', 'checkbox');
  await press('Sun', 'checkbox');
  await press('Batch: Choose');
  fireEvent.changeText(screen.getByLabelText('Search'), 'batch 149');
  await press('Batch 149', 'radio');
  await press('Save');

  expect(saved).toHaveBeenCalledWith({
    marks: 50,
    day: '2027-02-28',
    time: '00:05',
    weekdays: [0, 3],
    batch: 149,
  });
  expect(screen.queryByText('Form')).toBeNull();
});

test('leaving a changed form asks first', async () => {
  await openForm();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Marks')).toHaveDisplayValue('50');

  await press('Back');
  await press('Discard');
  expect(screen.queryByText('Form')).toBeNull();
});

test('closing a changed sheet asks first', async () => {
  const onClose = jest.fn();
  show(<BottomSheet title="Sheet" dirty onClose={onClose} />);
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});
