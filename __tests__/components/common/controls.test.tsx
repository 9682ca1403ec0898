import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button, SegmentedControl, Stepper, SwitchRow } from '../../../src/components/common';

describe('Button', () => {
  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    render(<Button label="Save" isLoading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('SwitchRow', () => {
  it('inverts its value when the row is pressed', () => {
    const onValueChange = jest.fn();
    render(<SwitchRow title="Email" value onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Email', checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('SegmentedControl', () => {
  it('marks only the selected option as checked', () => {
    const options = [
      { value: 'simultaneous', label: 'All at once' },
      { value: 'sequential', label: 'One by one' },
    ];

    render(
      <SegmentedControl
        label="Send mode"
        options={options}
        value="sequential"
        onChange={jest.fn()}
      />,
    );

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('One by one');
  });
});

describe('Stepper', () => {
  const stepperProps = { label: 'Wait', options: [5, 10, 15], formatValue: String };

  it.each([
    ['Increase Wait', 5, 10],
    ['Increase Wait', 7, 10],
    ['Decrease Wait', 7, 5],
  ])('%s moves from %i to %i', (name, value, expectedValue) => {
    const onChange = jest.fn();
    render(<Stepper {...stepperProps} value={value} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    ['Decrease Wait', 5],
    ['Increase Wait', 15],
  ])('disables %s at %i', (name, value) => {
    render(<Stepper {...stepperProps} value={value} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
