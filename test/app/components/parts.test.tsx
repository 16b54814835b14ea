import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, ScrollView, TextInput, View} from 'react-native';
import {ClubCrest} from '../../../src/components/artwork/ClubCrest';
import {Stepper} from '../../../src/components/forms/Stepper';
import {TextField} from '../../../src/components/forms/TextField';
import {EditIcon} from '../../../src/components/icons/icons';
import {StackScreen} from '../../../src/components/layout/StackScreen';
import {MenuSheet} from '../../../src/components/sheets/MenuSheet';
import {Sheet} from '../../../src/components/sheets/Sheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const press = name => fireEvent.press(screen.getByRole('button', {name}));
const letSheetsSettle = () => act(() => jest.advanceTimersByTimeAsync(500));

test('a counter counts an emoji once and cuts nothing', () => {
  render(<TextField label="Name" value=" Åsa 🏑 " limit={4} />);

  expect(screen.getByText('5/4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
});

test('a password can be revealed', () => {
  render(<TextField label="Password" value="secret" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  press('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('a stepper stays within its range', () => {
  const onChange = jest.fn();
  render(
    <Stepper
      label="spots"
      value={2}
      min={2}
      max={5}

      onChange={onChange}
    />,
  );

  press('Increase spots');

  expect(onChange).toHaveBeenCalledWith(3);
  expect(screen.getByRole('button', {name: 'Decrease spots'})).toBeDisabled();
});

test.each([
  ['River North Floorball', 'RN'],
  ['  🏑 östra (IBK)', 'ÖI'],
])('the crest of %p reads %p', (name, initials) => {
  render(<ClubCrest club={{id: 'club', name}} />);

  expect(
    screen.getByText(initials, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a sheet opens only once the one before it has left', async () => {
  const sheets = shown => (
    <>
      {['First', 'Second'].map(title => (
        <Sheet
          key={title}
          title={title}
          open={title === shown}
          onClose={jest.fn()}
        />
      ))}
    </>
  );
  render(sheets('First'));

  screen.rerender(sheets('Second'));
  expect(screen.queryByText('Second')).toBeNull();

  await letSheetsSettle();
  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a sheet opens over its parent, but waits for any other', async () => {
  const sheet = (title, open, child?) => (
    <Sheet key={title} title={title} open={open} onClose={jest.fn()}>
      {child}
    </Sheet>
  );
  render(
    <View>
      {[sheet('Person', true, sheet('Block', true)), sheet('Level', true)]}
    </View>,
  );
  await letSheetsSettle();
  expect(screen.getByText('Block', {hidden: true})).toBeOnTheScreen();
  expect(screen.queryByText('Level', {hidden: true})).toBeNull();

  screen.rerender(<View>{[sheet('Level', true)]}</View>);
  await letSheetsSettle();
  expect(screen.getByText('Level')).toBeOnTheScreen();
});

test('a screen reader says a field’s error', () => {
  render(<TextField label="Name" value="" error="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Too short',
  );
});

test.each([
  [600, [[{y: 328}]]],
  [100, []],
])('when the keyboard opens, a field at %i stays in view', (top, scrolls) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_, report) => report(0, top, 300, 100),
  });
  render(<StackScreen title="New event">{null}</StackScreen>);
  const page = screen.UNSAFE_getByType(ScrollView);
  page.instance.getNativeScrollRef.mockReturnValueOnce({});

  fireEvent(page, 'layout', {nativeEvent: {layout: {height: 400}}});

  expect(page.instance.scrollTo.mock.calls).toEqual(scrolls);
});

test('a menu runs the chosen action once, after it has gone', async () => {
  const edit = {label: 'Edit', icon: EditIcon, onPress: jest.fn()};
  function Menu() {
    const [open, setOpen] = useState(true);
    return (
      <MenuSheet
        title="Event"
        open={open}
        onClose={() => setOpen(false)}
        actions={[edit]}
      />
    );
  }
  render(<Menu />);

  press('Edit');
  expect(edit.onPress).not.toHaveBeenCalled();

  await letSheetsSettle();
  expect(screen.queryByText('Event')).toBeNull();
  expect(edit.onPress).toHaveBeenCalledTimes(1);
});
